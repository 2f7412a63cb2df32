import {fireEvent, screen} from '@testing-library/react-native';

import {flushUpdates, renderScreen} from '../../../dev/testing';
import {RequestsScreen} from './RequestsScreen';

function renderRequests({count = 0, ...options} = {}) {
  return renderScreen(RequestsScreen, {
    handlers: {getApprovalCount: {count}},
    ...options,
  });
}

describe('RequestsScreen', () => {
  it('hides the inbox from an employee with nothing to decide', async () => {
    await renderRequests();

    expect(screen.queryByRole('tab', {name: /To approve/})).toBeNull();
  });

  it('shows the inbox to an employee who has a request to decide', async () => {
    await renderRequests({count: 2});

    expect(
      await screen.findByRole('tab', {name: /To approve.*2/}),
    ).toBeOnTheScreen();
  });

  it('opens the form of the selected segment', async () => {
    const {navigation} = await renderRequests();

    fireEvent.press(screen.getByRole('tab', {name: 'Expenses'}));
    fireEvent.press(screen.getByRole('button', {name: 'New expense'}));
    await flushUpdates();

    expect(navigation.getCurrentRoute().name).toBe('ExpenseForm');
  });
});
