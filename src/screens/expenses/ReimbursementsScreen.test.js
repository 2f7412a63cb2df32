import {screen} from '@testing-library/react-native';

import {
  buildId,
  buildPage,
  pressButton,
  pressElement,
  pressSheetButton,
  renderScreen,
} from '../../../dev/testing';
import {ReimbursementsScreen} from './ReimbursementsScreen';

const CURRENCY_TOTALS = [
  {currency: 'CHF', amount: '20.00'},
  {currency: 'EUR', amount: '300.00'},
];

function buildOwedTotal(memberName, claimCount) {
  return {
    memberId: buildId(),
    memberName,
    currency: 'EUR',
    amount: '100.00',
    expenseIds: Array.from({length: claimCount}, () => buildId()),
  };
}

function renderOwedTotals(owedTotals, reimburseExpenses) {
  return renderScreen(ReimbursementsScreen, {
    role: 'hr',
    handlers: {
      listOwedTotals: {...buildPage(owedTotals), totals: CURRENCY_TOTALS},
      reimburseExpenses:
        reimburseExpenses ??
        (({body}) => ({reimbursedCount: body.expenseIds.length})),
    },
  });
}

async function reimburseMember(name) {
  await pressElement(screen.getByRole('checkbox', {name}));
  await pressButton('Mark reimbursed');
  await pressSheetButton('Mark reimbursed');
}

test("leads the summary with the organization's currency", async () => {
  await renderOwedTotals([buildOwedTotal('Jonas', 1)]);

  expect(screen.getByText('€300.00')).toBeOnTheScreen();
  expect(screen.getByText(/^plus CHF.20.00$/)).toBeOnTheScreen();
});

test('gives the offline reason before anyone is selected', async () => {
  const {setOffline} = await renderOwedTotals([buildOwedTotal('Jonas', 1)]);

  await setOffline(true);

  expect(screen.getByText('You need a connection for this.')).toBeOnTheScreen();
});

test('reimburses only the claims of the selected person', async () => {
  const jonas = buildOwedTotal('Jonas Lind', 2);
  const {server} = await renderOwedTotals([buildOwedTotal('Aiko', 1), jonas]);

  await reimburseMember(/Jonas/);

  await screen.findByText('2 claims marked reimbursed');
  expect(server.getRequests('reimburseExpenses')).toMatchObject([
    {body: {expenseIds: jonas.expenseIds}},
  ]);
});

test("splits a selection at the server's limit", async () => {
  const {server} = await renderOwedTotals([buildOwedTotal('Jonas', 1001)]);

  await reimburseMember(/Jonas/);

  await screen.findByText(/claims marked reimbursed/);
  const actual = server
    .getRequests('reimburseExpenses')
    .map(({body}) => body.expenseIds.length);
  expect(actual).toEqual([1000, 1]);
});

test('says when a colleague had already marked a claim', async () => {
  await renderOwedTotals([buildOwedTotal('Jonas', 2)], {reimbursedCount: 1});

  await reimburseMember(/Jonas/);

  expect(await screen.findByText(/1 claim had already/)).toBeOnTheScreen();
});
