import {fireEvent, screen} from '@testing-library/react-native';

import {Text} from '../components';
import {renderScreen} from '../../dev/testing';
import {CrashBoundary} from './CrashBoundary';

afterEach(() => jest.restoreAllMocks());

it('renders its children again after a crash and a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldCrash = true;
  function Content() {
    if (shouldCrash) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderScreen(CrashBoundary, {props: {children: () => <Content />}});

  shouldCrash = false;
  fireEvent.press(screen.getByRole('button', {name: 'Start again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
