import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {PREVIOUS_ROUTE_NAME, renderScreen} from '.';

function LinkScreen({navigation, route}) {
  return (
    <>
      <Text onPress={() => navigation.navigate('Other', route.params)}>
        Open
      </Text>
      <Text onPress={navigation.goBack}>Back</Text>
    </>
  );
}

it('opens a route that the test did not register', async () => {
  const params = {taskId: 'task-1'};
  const {navigation} = await renderScreen(LinkScreen, {params});

  fireEvent.press(screen.getByText('Open'));

  expect(navigation.getCurrentRoute()).toMatchObject({name: 'Other', params});
});

it('has a route to go back to', async () => {
  const {navigation} = await renderScreen(LinkScreen);

  fireEvent.press(screen.getByText('Back'));

  expect(navigation.getCurrentRoute().name).toBe(PREVIOUS_ROUTE_NAME);
});
