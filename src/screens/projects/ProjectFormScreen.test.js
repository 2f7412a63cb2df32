import {act, screen} from '@testing-library/react-native';

import {api} from '../../services/api';
import {
  buildMember,
  buildPage,
  fillField,
  pressButton,
  pressElement,
  renderScreen,
  TIMEOUT,
} from '../../../dev/testing';
import {buildProject} from '../../../dev/testing/projectBuilders';
import {ProjectFormScreen} from './ProjectFormScreen';

const OTHER_MANAGER = buildMember({
  displayName: 'Elena Rossi',
  role: 'manager',
});

function renderForm(project) {
  return renderScreen(ProjectFormScreen, {
    role: 'manager',
    params: project && {projectId: project.id},
    handlers: {
      getProject: project,
      createProject: buildProject(),
      listMembers: buildPage([OTHER_MANAGER]),
    },
  });
}

test('a budget typed with a comma is sent as a decimal string', async () => {
  const {server} = await renderForm();
  await fillField('Name', 'Web shop');
  await fillField('Budget (optional)', '14,50');

  await pressButton('Create project');

  expect(server.getRequests('createProject')[0].body.budget).toBe('14.50');
});

test('a retry after a timeout repeats the id', async () => {
  const {server} = await renderForm();
  server.setHandlers({createProject: TIMEOUT});
  await fillField('Name', 'Web shop');
  await pressButton('Create project');
  await screen.findByRole('button', {name: 'Create project', disabled: false});

  await pressButton('Create project');

  const [first, retry] = server.getRequests('createProject');
  expect(first.body.id).toEqual(expect.any(String));
  expect(retry.body.id).toBe(first.body.id);
});

test('after a timeout, the budget of a project for another owner cannot be edited', async () => {
  const {server} = await renderForm();
  server.setHandlers({createProject: TIMEOUT});
  await fillField('Name', 'Web shop');
  await pressButton(/^Owner/);
  await pressElement(await screen.findByRole('radio', {name: /Elena Rossi/}));

  await pressButton('Create project');

  await screen.findByRole('button', {name: 'Create project', disabled: false});
  expect(screen.getByLabelText('Budget (optional)')).toHaveProp(
    'readOnly',
    true,
  );
});

test('a deadline before the start is refused at its field', async () => {
  await renderForm(
    buildProject({startDate: '2027-02-01', deadline: '2027-01-31'}),
  );

  await pressButton('Save');

  expect(
    await screen.findByText('The deadline cannot be before the start.'),
  ).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with hasOwnerRights %s the form has %i budget fields',
  async (hasOwnerRights, expectedCount) => {
    await renderForm(buildProject({canEdit: true, hasOwnerRights}));

    expect(screen.queryAllByLabelText('Budget (optional)')).toHaveLength(
      expectedCount,
    );
  },
);

test('a budget that becomes visible while the form is open is not erased', async () => {
  const project = buildProject({canEdit: true});
  const {server, store} = await renderForm(project);
  await fillField('Name', 'Online shop');
  server.setHandlers({
    getProject: {...project, hasOwnerRights: true, budget: '1000.00'},
    updateProject: project,
  });
  await act(async () => store.dispatch(api.util.invalidateTags(['Projects'])));
  await screen.findByLabelText('Budget (optional)');

  await pressButton('Save');

  expect(server.getRequests('updateProject')[0].body).toMatchObject({
    name: 'Online shop',
    budget: '1000.00',
  });
});
