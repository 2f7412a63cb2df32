import {screen} from '@testing-library/react-native';

import {
  buildId,
  pressButton,
  PREVIOUS_ROUTE_NAME,
  renderScreen,
} from '../../../dev/testing';
import {buildExpense} from '../../../dev/testing/expenseBuilders';
import {ReceiptScreen} from './ReceiptScreen';

test('shows a photo that has not been sent', async () => {
  const file = {uri: 'file:///receipt.jpg'};

  await renderScreen(ReceiptScreen, {params: {expenseId: buildId(), file}});

  expect(screen.getByLabelText('Photo of the receipt')).toHaveProp(
    'source',
    file,
  );
});

test('offers a way back from a link to a claim without a receipt', async () => {
  const expense = buildExpense({receiptUrl: null});
  const {navigation} = await renderScreen(ReceiptScreen, {
    params: {expenseId: expense.id},
    handlers: {getExpense: expense},
  });

  await pressButton('Go back');

  expect(navigation.getCurrentRoute().name).toBe(PREVIOUS_ROUTE_NAME);
});
