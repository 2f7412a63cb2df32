import {screen} from '@testing-library/react-native';

import {pressButton, pressElement, renderScreen} from '../../../dev/testing';
import {RequestsScreen} from './RequestsScreen';

function renderRequests({count = 0, ...options} = {}) {
  return renderScreen(RequestsScreen, {
    handlers: {getApprovalCount: {count}},
    ...options,
  });
}

test('hides the inbox from an employee with nothing to decide', async () => {
  await renderRequests();

  expect(screen.queryByRole('tab', {name: /To approve/})).toBeNull();
});

test('shows the inbox to an employee who has a request to decide', async () => {
  await renderRequests({count: 2});

  expect(
    await screen.findByRole('tab', {name: /To approve.*2/}),
  ).toBeOnTheScreen();
});

test('opens the form of the selected segment', async () => {
  const {navigation} = await renderRequests();

  await pressElement(screen.getByRole('tab', {name: 'Expenses'}));
  await pressButton('New expense');

  expect(navigation.getCurrentRoute().name).toBe('ExpenseForm');
});

test('keeps the pressed segment mounted, for the focus of a screen reader', async () => {
  await renderRequests();
  const segment = screen.getByRole('tab', {name: 'Expenses'});

  await pressElement(segment);

  expect(segment).toBeOnTheScreen();
});

test('shows the first segment for a link to an unknown one', async () => {
  await renderRequests({params: {segment: 'invoices'}});

  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent('Leave');
});
