import {screen} from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  pressButton,
  pressElement,
  renderScreen,
  waitForRequest,
} from '../../../dev/testing';
import {DelegateScreen} from './DelegateScreen';

const currentMember = buildMember({displayName: 'Tomás Keller'});
const colleague = buildMember({displayName: 'Elena Rossi'});

async function renderDelegateChooser() {
  const app = await renderScreen(DelegateScreen, {
    session: {member: currentMember},
    handlers: {
      listMembers: buildPage([currentMember, colleague]),
      setDelegate: currentMember,
    },
  });
  await pressButton(/^Delegate/);
  return app;
}

test('saves the chosen member as the delegate', async () => {
  const {server} = await renderDelegateChooser();
  await pressElement(await screen.findByRole('radio', {name: /Elena/}));

  await pressButton('Save');

  const {body} = await waitForRequest(server, 'setDelegate');
  expect(body).toEqual({delegateId: colleague.id});
});

test('does not offer the signed-in member as their own delegate', async () => {
  await renderDelegateChooser();

  await screen.findByRole('radio', {name: /Elena/});
  expect(screen.queryByRole('radio', {name: /Tomás/})).toBeNull();
});
