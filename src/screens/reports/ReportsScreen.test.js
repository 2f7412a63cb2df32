import {screen, waitFor} from '@testing-library/react-native';
import {format} from 'date-fns';

import {
  buildPage,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {buildProject} from '../../../dev/testing/projectBuilders';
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

test("opens a project's hours by person", async () => {
  const {server} = await renderReports();
  const rows = [
    {memberId: 'member-1', memberName: 'Ana Silva', hours: 1.5, pairCount: 1},
  ];
  server.setHandlers({getHoursReport: {...HOURS_REPORT, rows}});

  await pressElement(screen.getByText('Web shop'));

  expect(server.getRequests('getHoursReport').at(-1).query).toMatchObject({
    projectId: 'project-1',
    groupBy: 'member',
  });
});

test('names the year of each month when the chart spans more than twelve', async () => {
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

test('charts the expenses of one currency at a time', async () => {
  await renderReports({params: {report: 'expenses'}});

  await pressElement(screen.getByRole('tab', {name: 'USD'}));

  expect(
    screen.getByLabelText('Approved in USD. Travel: 50'),
  ).toBeOnTheScreen();
});

test('offers no headcount to an employee without direct reports', async () => {
  await renderReports({role: 'employee'});

  expect(screen.queryByRole('tab', {name: 'Headcount'})).toBeNull();
});

test('the project chooser offers archived projects', async () => {
  const archivedProject = buildProject({name: 'Old site', status: 'archived'});
  const listProjects = ({query}) =>
    buildPage(query.includeArchived ? [archivedProject] : []);
  await renderReports({handlers: {getHoursReport: HOURS_REPORT, listProjects}});

  await pressButton('All projects');

  expect(
    await screen.findByRole('radio', {name: /Old site/}),
  ).toBeOnTheScreen();
});

test('Share passes the CSV file of the shown report to the share sheet', async () => {
  const {fakes} = await renderReports({params: {report: 'expenses'}});
  fakes.fileSystem.setDownload('/reports/expenses', {text: 'Category,Amount'});

  await pressButton('Share as CSV');

  await waitFor(() =>
    expect(fakes.share.shared).toMatchObject([
      {type: 'text/csv', text: 'Category,Amount'},
    ]),
  );
});

test('offline, Share says that it needs a connection', async () => {
  await renderReports({isOffline: true});

  await pressButton('Share as CSV');

  expect(
    await screen.findByText('You need a connection for this.'),
  ).toBeOnTheScreen();
});
