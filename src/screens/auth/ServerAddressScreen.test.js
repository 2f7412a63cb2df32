import {screen} from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  renderScreen,
  startTestRuntime,
} from '../../../dev/testing';
import {ServerAddressScreen} from './ServerAddressScreen';

async function saveAddress(text, {requiresHttps = false} = {}) {
  const app = await startTestRuntime({session: null});
  app.services.config = {...app.services.config, requiresHttps};
  await renderScreen(ServerAddressScreen, {app});
  await fillField('Server address', text);
  await pressButton('Save');
  return app.runtime;
}

describe('ServerAddressScreen', () => {
  it('saves a bare host name as an HTTPS origin', async () => {
    const runtime = await saveAddress(' Crew.Example.com/ ');

    expect(runtime.getServerAddress()).toBe('https://crew.example.com');
  });

  it('refuses text that is no address', async () => {
    await saveAddress('our server');

    expect(screen.getByText(/Enter an address such as/)).toBeOnTheScreen();
  });

  it('refuses plain HTTP in a release build', async () => {
    await saveAddress('http://crew.example.com', {requiresHttps: true});

    expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
  });
});
