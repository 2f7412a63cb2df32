import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildPage,
  buildProblem,
  confirmPicker,
  fillField,
  pressButton,
  pressElement,
  renderScreen,
} from '../../../dev/testing';
import {
  buildRunningEntry,
  buildTimeEntry,
  buildTimesheet,
  NOW,
} from '../../../dev/testing/timeBuilders';
import {EditEntryScreen} from './EditEntryScreen';
import {NewEntryScreen} from './NewEntryScreen';
import {TimeScreen} from './TimeScreen';

beforeEach(() => jest.useFakeTimers({now: new Date(NOW), advanceTimers: true}));
afterEach(() => jest.useRealTimers());

const entry = buildTimeEntry();

function renderWeek({entries = [entry], timesheet, handlers, ...options} = {}) {
  return renderScreen(TimeScreen, {
    session: {member: {id: entry.memberId}},
    screens: {TimeEntryForm: NewEntryScreen, TimeEntryEdit: EditEntryScreen},
    handlers: {
      getTimer: {
        running: entries.find(({end}) => end === null) ?? null,
        lastEntry: entry,
      },
      getTimesheet: buildTimesheet(timesheet),
      listTimeEntries: buildPage(entries),
      createTimeEntry: ({body}) => buildTimeEntry(body),
      ...handlers,
    },
    ...options,
  });
}

async function saveWithNote(note) {
  await fillField('Note (optional)', note);
  await pressButton('Save');
}

async function chooseEndTime(time) {
  await pressButton(/^End,/);
  const picker = await screen.findByTestId('date-time-picker');
  await act(async () => fireEvent.changeText(picker, time));
  await confirmPicker();
}

async function discardChange() {
  await pressButton(/Queued|Refused/);
  await pressButton('Discard');
  await screen.findByText('Discard this change?');
  await pressButton('Discard');
}

async function queueRefusedEntry() {
  const app = await renderWeek({
    isOffline: true,
    handlers: {createTimeEntry: buildProblem(422, 'timesheet_locked')},
  });
  await pressButton('Log time');
  await saveWithNote('Travel');
  await screen.findByText('Queued');
  await app.setOffline(false);
  await screen.findByText('Refused');
  return app;
}

describe('the week', () => {
  test('shows the hours against the expected ones', async () => {
    await renderWeek({timesheet: {expectedMinutes: 1920}});

    expect(screen.getByText('2:00 of 32:00 expected')).toBeOnTheScreen();
  });

  test('names a holiday', async () => {
    await renderWeek({timesheet: {days: {0: {holidayName: 'Women’s Day'}}}});

    expect(screen.getByText('Mon: Women’s Day')).toBeOnTheScreen();
  });

  test('with only a running timer does not ask to start one', async () => {
    await renderWeek({entries: [buildRunningEntry()]});

    expect(screen.getByText(/appear here when you stop it/)).toBeOnTheScreen();
  });

  test.each([
    ['Stop the timer first.', buildRunningEntry()],
    [
      'Correct the entries that need review first.',
      buildTimeEntry({needsReview: true}),
    ],
  ])('cannot be submitted, and says "%s"', async (reason, blockingEntry) => {
    await renderWeek({entries: [blockingEntry]});

    expect(screen.getByRole('button', {name: 'Submit week'})).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('offers no edit or deletion of a locked entry', async () => {
    await renderWeek({entries: [buildTimeEntry({locked: true})]});

    await pressButton(/^Workshop/);

    expect(
      await screen.findByRole('button', {name: 'Repeat'}),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^(Edit|Delete)$/})).toBeNull();
  });
});

describe('the entry form', () => {
  test('opened with an empty cache has the last project', async () => {
    await renderScreen(NewEntryScreen, {
      handlers: {getTimer: {running: null, lastEntry: entry}},
    });

    expect(await screen.findByText(entry.projectName)).toBeOnTheScreen();
  });

  test('refuses an end before the start', async () => {
    const {server} = await renderWeek();
    await pressButton('Log time');
    await chooseEndTime('02:00');

    await pressButton('Save');

    expect(
      await screen.findByText('The end must be after the start.'),
    ).toBeOnTheScreen();
    expect(server.getRequests('createTimeEntry')).toEqual([]);
  });

  test("keeps what was typed after the server's refusal", async () => {
    await renderWeek({
      handlers: {createTimeEntry: buildProblem(422, 'timesheet_locked')},
    });
    await pressButton('Log time');

    await saveWithNote('Travel');

    expect(await screen.findByText(/its time is locked/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
      'Travel',
    );
  });

  test('repeats an entry today under a new id', async () => {
    const {server} = await renderWeek();
    await pressButton(/^Workshop/);
    await pressButton('Repeat');

    await pressButton('Save');

    const [{body}] = server.getRequests('createTimeEntry');
    expect(body).toMatchObject({
      note: 'Workshop',
      start: '2027-03-10T09:00:00.000Z',
      end: '2027-03-10T11:00:00.000Z',
    });
    expect(body.id).not.toBe(entry.id);
  });
});

describe('offline', () => {
  test('a queued entry counts in the totals', async () => {
    await renderWeek({isOffline: true});
    await pressButton('Log time');

    await saveWithNote('Travel');

    expect(await screen.findByText('3:00 of 40:00 expected')).toBeOnTheScreen();
  });

  test('a queued entry blocks the submission', async () => {
    await renderWeek({isOffline: true});
    await pressButton('Log time');

    await saveWithNote('Travel');

    expect(
      await screen.findByText('Waiting for queued entries to be sent.'),
    ).toBeOnTheScreen();
  });

  test('an edited refused entry is sent again under its id', async () => {
    const {server} = await queueRefusedEntry();
    server.setHandlers({createTimeEntry: ({body}) => buildTimeEntry(body)});
    await pressButton(/^Travel/);
    await pressButton('Edit');

    await saveWithNote('Train');

    await waitFor(() =>
      expect(server.getRequests('createTimeEntry')).toHaveLength(2),
    );
    const [refused, resent] = server.getRequests('createTimeEntry');
    expect(resent.body).toEqual({...refused.body, note: 'Train'});
  });

  test('a refused entry shows its reason', async () => {
    await queueRefusedEntry();

    expect(screen.getByText(/its time is locked/)).toBeOnTheScreen();
  });

  test('a discarded entry leaves the list', async () => {
    await queueRefusedEntry();

    await discardChange();

    await waitFor(() =>
      expect(screen.queryByText('Travel')).not.toBeOnTheScreen(),
    );
  });
});

describe('an offline change to a stored entry', () => {
  const REFUSAL = buildProblem(422, 'timesheet_locked');

  async function deleteFirstEntry() {
    const rows = await screen.findAllByRole('button', {name: /^Workshop/});
    await pressElement(rows[0]);
    await pressButton('Delete');
    await screen.findByText('Delete this entry?');
    await pressButton('Delete');
    await screen.findByText('Deletion');
  }

  test('leaves the total as it was once it is refused', async () => {
    const {setOffline} = await renderWeek({
      isOffline: true,
      handlers: {deleteTimeEntry: REFUSAL},
    });
    await deleteFirstEntry();

    await setOffline(false);

    await screen.findByText('Refused');
    expect(screen.getByText('2:00 of 40:00 expected')).toBeOnTheScreen();
  });

  test('is undone by discarding a queued deletion', async () => {
    await renderWeek({isOffline: true});
    await deleteFirstEntry();

    await discardChange();

    expect(await screen.findByText('2:00 of 40:00 expected')).toBeOnTheScreen();
  });

  test('deletes every day of a timer that was stopped after midnight', async () => {
    const timer = buildRunningEntry({
      date: '2027-03-09',
      start: '2027-03-09T22:00:00.000Z',
    });
    const {server, setOffline} = await renderWeek({
      entries: [timer],
      isOffline: true,
      handlers: {stopTimer: entry, deleteTimeEntry: null},
    });
    await pressButton('Stop timer');
    await deleteFirstEntry();

    await setOffline(false);

    await waitFor(() =>
      expect(server.getRequests('deleteTimeEntry')).toMatchObject([
        {params: {id: timer.id}, query: {allDays: true}},
      ]),
    );
  });

  test('still stops the timer when its refused edit is discarded', async () => {
    const {server, setOffline} = await renderWeek({
      entries: [buildRunningEntry()],
      isOffline: true,
      handlers: {updateTimeEntry: REFUSAL, stopTimer: entry},
    });
    await pressButton(/Workshop · Web shop/);
    await saveWithNote('Travel');
    await pressButton('Stop timer');
    await setOffline(false);
    await screen.findByText('Refused');

    await discardChange();

    await waitFor(() =>
      expect(server.getRequests('stopTimer')).toHaveLength(1),
    );
  });
});
