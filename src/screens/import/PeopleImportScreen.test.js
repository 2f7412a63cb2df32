import {screen, waitFor} from '@testing-library/react-native';

import {
  buildProblem,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {MAX_FILE_BYTES} from './importRules';
import {PeopleImportScreen} from './PeopleImportScreen';

const ROW = {
  row: 2,
  change: 'create',
  changedFields: [],
  email: 'zoe@example.com',
  displayName: 'Zoë Müller',
  role: 'manager',
  team: 'Design',
  managerEmail: null,
  hireDate: '2021-03-15',
  balances: [{leaveTypeName: 'Annual leave', entitled: 25, used: 0}],
};
const ROLE_ERROR = {
  row: 7,
  column: 'Rolle',
  code: 'invalid_role',
  value: 'Intern',
};

function buildResult(overrides) {
  return {
    rows: [ROW],
    errors: [],
    ignoredColumns: [],
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    ...overrides,
  };
}

async function chooseFile(importMembers, text = 'Email') {
  const app = await renderScreen(PeopleImportScreen, {
    role: 'hr',
    handlers: {importMembers, getUnsentInvites: {count: 0}},
  });
  app.fakes.documentPicker.setNextDocument({name: 'people.csv', text});
  await pressButton('Choose a file');
  return app;
}

test('a file over the size limit is refused without an upload', async () => {
  const {server} = await chooseFile(
    buildResult(),
    'x'.repeat(MAX_FILE_BYTES + 1),
  );

  expect(await screen.findByText(/The limit is 5 MB/)).toBeOnTheScreen();
  expect(server.getRequests('importMembers')).toEqual([]);
});

test('a refusal of the whole file names its cause', async () => {
  await chooseFile(
    buildProblem(413, 'import_too_many_rows', {params: {max: 10000}}),
  );

  expect(await screen.findByText(/more than 10,000 people/)).toBeOnTheScreen();
});

test('a new person is shown with their balances', async () => {
  await chooseFile(buildResult());

  expect(
    await screen.findByText(/Annual leave: 25 entitled · 0 used/),
  ).toBeOnTheScreen();
});

test('an existing person is shown with only the changed fields', async () => {
  await chooseFile(
    buildResult({rows: [{...ROW, change: 'update', changedFields: ['team']}]}),
  );

  expect(await screen.findByText('Team: Design')).toBeOnTheScreen();
});

test('ignored columns are named', async () => {
  await chooseFile(buildResult({ignoredColumns: ['Desk', 'Phone']}));

  expect(await screen.findByText('Desk and Phone')).toBeOnTheScreen();
});

test('an error shows its row, column and value', async () => {
  await chooseFile(buildResult({errors: [ROLE_ERROR]}));

  expect(await screen.findByText('Row 7 · Rolle')).toBeOnTheScreen();
  expect(screen.getByText(/“Intern” is not a role/)).toBeOnTheScreen();
});

test('an error blocks the import', async () => {
  await chooseFile(buildResult({errors: [ROLE_ERROR]}));

  await screen.findByRole('button', {name: 'Choose another file'});
  expect(screen.queryByRole('button', {name: /^Import/})).toBeNull();
});

test('the chosen date order is sent with the next check', async () => {
  const error = {
    row: 2,
    column: 'Hire date',
    code: 'ambiguous_date',
    value: '03/04/2021',
  };
  const {server} = await chooseFile(buildResult({errors: [error]}));

  await pressElement(await screen.findByRole('radio', {name: /Month first/}));

  expect(server.getRequests('importMembers')[1].query).toEqual({
    dryRun: true,
    dateOrder: 'monthFirst',
  });
});

test('the import is sent with the chosen time for invitations', async () => {
  const {server} = await chooseFile(buildResult());
  await pressButton('Import 1 person');

  await pressElement(screen.getByRole('radio', {name: /Send now/}));
  await pressButton('Import');

  await screen.findByText('Import complete');
  expect(server.getRequests('importMembers')[1].query).toEqual({
    sendInvites: true,
  });
});

test('errors that arose after the preview replace it', async () => {
  const {server} = await chooseFile(buildResult());
  await pressButton('Import 1 person');
  server.setHandlers({
    importMembers: ({query}) =>
      query.dryRun
        ? buildResult({errors: [ROLE_ERROR]})
        : buildProblem(422, 'import_has_errors', {params: {row: 7, count: 1}}),
  });

  await pressButton('Import');

  expect(await screen.findByText(/Nothing was imported/)).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(await screen.findByText('Row 7 · Rolle')).toBeOnTheScreen();
});

test('the template opens the share sheet', async () => {
  const {fakes} = await renderScreen(PeopleImportScreen, {role: 'hr'});
  fakes.fileSystem.setDownload('/member-imports/template', {
    text: 'Email,Name',
  });

  await pressButton('Share the template');

  await waitFor(() =>
    expect(fakes.share.shared).toMatchObject([
      {name: 'crewline-people.csv', text: 'Email,Name'},
    ]),
  );
});
