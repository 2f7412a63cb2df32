import {screen} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing';
import {BudgetSection} from './BudgetSection';

const budget = {
  currency: 'EUR',
  budget: '1000.00',
  hourlyRate: '60.00',
  laborCost: '90.00',
  expenseCost: '145.50',
  totalCost: '235.50',
  usedPercent: 23,
  pendingExpenses: [
    {currency: 'EUR', amount: '100.00'},
    {currency: 'USD', amount: '50.00'},
  ],
  unconvertedExpenses: [],
};

test('the cost is shown against the budget', async () => {
  await renderScreen(BudgetSection, {props: {budget}});

  expect(screen.getByText('€235.50 of €1,000.00')).toBeOnTheScreen();
});

test('pending claims are totalled per currency', async () => {
  await renderScreen(BudgetSection, {props: {budget}});

  expect(screen.getByText(/^€100\.00\s.*\$50\.00$/)).toBeOnTheScreen();
});

test.each([
  [80, 'Nearly used up'],
  [100, 'Used up'],
])('a budget at %d%% is labelled "%s"', async (usedPercent, label) => {
  await renderScreen(BudgetSection, {
    props: {budget: {...budget, usedPercent}},
  });

  expect(screen.getByText(label)).toBeOnTheScreen();
});
