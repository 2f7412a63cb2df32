import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../dev/testing';
import {QueryBoundary, Text} from '.';

function renderBoundary(query, options) {
  return renderScreen(QueryBoundary, {
    ...options,
    props: {query, children: task => <Text>{task.title}</Text>},
  });
}

const CACHED_TASK = {title: 'Checkout flow'};

test('keeps cached data after a failed refetch', async () => {
  await renderBoundary({
    data: CACHED_TASK,
    error: {status: 0, code: 'timeout'},
  });
  expect(screen.getByText('Checkout flow')).toBeOnTheScreen();
});

test.each([403, 404])('hides cached data after a %d', async status => {
  await renderBoundary({data: CACHED_TASK, error: {status}});
  expect(screen.queryByText('Checkout flow')).toBeNull();
});

test('offers a way back from a record that is gone', async () => {
  const {navigation} = await renderBoundary({error: {status: 404}});
  fireEvent.press(screen.getByRole('button', {name: 'Go back'}));
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('offers a retry offline without waiting for the request to time out', async () => {
  await renderBoundary({isFetching: true}, {isOffline: true});
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
