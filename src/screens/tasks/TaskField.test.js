import {screen} from '@testing-library/react-native';
import {useWatch} from 'react-hook-form';

import {Form, useSubmitForm} from '../../components';
import {
  buildPage,
  fillField,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {buildProject, buildTask} from '../../../dev/testing/projectBuilders';
import {ProjectField} from '../projects/ProjectField';
import {TaskField} from './TaskField';

const webShop = buildProject();
const brandRefresh = buildProject({name: 'Brand refresh'});
const checkout = buildTask({projectId: webShop.id});
const logo = buildTask({projectId: brandRefresh.id, title: 'Logo'});

function WorkForm() {
  const form = useSubmitForm({
    defaultValues: {projectId: webShop.id, taskId: checkout.id},
  });
  const projectId = useWatch({control: form.control, name: 'projectId'});
  return (
    <Form form={form}>
      <ProjectField name="projectId" label="Project" />
      <TaskField name="taskId" label="Task" projectId={projectId} />
    </Form>
  );
}

function renderOfflineForm() {
  return renderScreen(WorkForm, {
    isOffline: true,
    handlers: {
      listProjects: buildPage([brandRefresh, webShop]),
      listTasks: ({query}) =>
        buildPage(query.assigneeId ? [checkout, logo] : [checkout]),
    },
  });
}

async function chooseOption(fieldName, optionName) {
  await pressButton(fieldName);
  await pressElement(await screen.findByText(optionName));
}

test('choosing another project clears the task', async () => {
  await renderOfflineForm();

  await chooseOption('Project, Web shop', 'Brand refresh');

  expect(
    await screen.findByRole('button', {name: 'Task, Choose'}),
  ).toBeOnTheScreen();
});

test("offline, the member's own tasks of a project that was never opened can be chosen", async () => {
  await renderOfflineForm();
  await chooseOption('Project, Web shop', 'Brand refresh');

  await chooseOption('Task, Choose', 'Logo');

  expect(
    await screen.findByRole('button', {name: 'Task, Logo'}),
  ).toBeOnTheScreen();
});

test('offline, the project chooser searches the cached list', async () => {
  await renderOfflineForm();
  await pressButton('Project, Web shop');

  await fillField('Search', 'BRAND');

  expect(screen.getByRole('radio')).toHaveTextContent(/Brand refresh/);
});
