import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildProblem,
  flushUpdates,
  renderScreen,
  startTestRuntime,
} from '../../../dev/testing';
import {NotificationSettingsScreen} from './NotificationSettingsScreen';

function renderSettings({response = {}, ...options} = {}) {
  return renderScreen(NotificationSettingsScreen, {
    handlers: {
      getNotificationSettings: {mutedCategories: ['people']},
      updateNotificationSettings: response,
    },
    ...options,
  });
}

async function switchOff(label) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', false);
  await flushUpdates();
}

describe('NotificationSettingsScreen', () => {
  it('adds each switched-off category to those already muted', async () => {
    const {server} = await renderSettings();

    await switchOff('Tasks');
    await switchOff('Time');

    const actual = server.getRequests('updateNotificationSettings').at(-1).body;
    expect(actual).toEqual({mutedCategories: ['people', 'tasks', 'time']});
  });

  it('drops a change that could not be saved', async () => {
    const {server} = await renderSettings({
      response: buildProblem(500, 'internal_error'),
    });
    await switchOff('Tasks');

    await switchOff('Time');

    const actual = server.getRequests('updateNotificationSettings').at(-1).body;
    expect(actual).toEqual({mutedCategories: ['people', 'time']});
  });

  it('leads to the system settings when alerts are denied', async () => {
    const app = await startTestRuntime();
    app.fakes.notifee.setPermission('denied');
    await app.services.alerts.requestPermission();

    await renderSettings({app});

    expect(await screen.findByText('Open phone settings')).toBeOnTheScreen();
  });
});
