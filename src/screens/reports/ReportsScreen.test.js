import {fireEvent, screen} from '@testing-library/react-native';
import {format} from 'date-fns';

import {flushUpdates, renderScreen} from '../../../dev/testing';
import {ReportsScreen} from './ReportsScreen';

const HOURS_REPORT = {
  rows: [
    {projectId: 'project-1', projectName: 'Web shop', hours: 1.5, pairCount: 2},
  ],
  nextCursor: null,
  totalMinutes: 90,
  chart: {interval: 'week', points: [{startDate: '2027-03-01', value: 1.5}]},
};

const buildExpenseRow = (currency, amount) => ({
  category: 'travel',
  currency,
  amount,
  submittedAmount: '0.00',
  claimCount: 1,
});

const EXPENSE_REPORT = {
  rows: [buildExpenseRow('EUR', '100.00'), buildExpenseRow('USD', '50.00')],
  totals: [
    {currency: 'EUR', amount: '100.00'},
    {currency: 'USD', amount: '50.00'},
  ],
  submittedTotals: [],
};

function renderReports(options) {
  return renderScreen(ReportsScreen, {
    role: 'hr',
    handlers: {getHoursReport: HOURS_REPORT, getExpenseReport: EXPENSE_REPORT},
    ...options,
  });
}

describe('ReportsScreen', () => {
  it("opens a project's hours by person", async () => {
    const {server} = await renderReports();

    fireEvent.press(screen.getByText('Web shop'));
    await flushUpdates();

    expect(server.getRequests('getHoursReport').at(-1).query).toMatchObject({
      projectId: 'project-1',
      groupBy: 'member',
    });
  });

  it('names the year of each month when the chart spans more than twelve', async () => {
    const points = Array.from({length: 13}, (_value, monthIndex) => ({
      startDate: format(new Date(2026, monthIndex), 'yyyy-MM-dd'),
      value: 1,
    }));
    const chart = {interval: 'month', points};

    await renderReports({handlers: {getHoursReport: {...HOURS_REPORT, chart}}});

    expect(
      screen.getByLabelText(/Jan 2026: 1, .*Jan 2027: 1$/),
    ).toBeOnTheScreen();
  });

  it('charts the expenses of one currency at a time', async () => {
    await renderReports({params: {report: 'expenses'}});

    fireEvent.press(screen.getByRole('tab', {name: 'USD'}));

    expect(
      screen.getByLabelText('Approved in USD. Travel: 50'),
    ).toBeOnTheScreen();
  });

  it('offers no headcount to an employee without reports', async () => {
    await renderReports({role: 'employee'});

    expect(screen.queryByRole('tab', {name: 'Headcount'})).toBeNull();
  });

  it('shares nothing while offline', async () => {
    const {fakes} = await renderReports({isOffline: true});

    fireEvent.press(screen.getByRole('button', {name: 'Share as CSV'}));
    await flushUpdates();

    expect(fakes.share.shared).toEqual([]);
  });
});
