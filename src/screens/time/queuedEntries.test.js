import {convertToInstant, convertToLocal} from '../../store/clock/utcOffsets';
import {
  buildRunningEntry,
  buildTimeEntry,
} from '../../../dev/testing/timeBuilders';
import {
  buildCreateRequest,
  buildDeleteRequest,
  buildStopRequest,
} from './entryRequests';
import {
  buildQueuedEntry,
  deriveTimer,
  listDayRows,
  mergeEntries,
} from './queuedEntries';

const TODAY = '2027-03-10';
const UTC_CLOCK = {
  toLocal: instant => convertToLocal([], instant),
  toInstant: (date, time) => convertToInstant([], date, time),
};

function queueEntry(requests, status = 'queued') {
  return buildQueuedEntry({status, items: requests}, UTC_CLOCK);
}

describe('listDayRows', () => {
  function listStoppedTimerRows(end) {
    const timer = buildRunningEntry({start: '2027-03-07T22:00:00.000Z'});
    return listDayRows(queueEntry([buildStopRequest(timer, end)]), UTC_CLOCK);
  }

  test('an overnight entry has a row on each date', () => {
    expect(listStoppedTimerRows('2027-03-08T01:00:00.000Z')).toMatchObject([
      {date: '2027-03-07', minutes: 120},
      {date: '2027-03-08', minutes: 60},
    ]);
  });

  test('an entry that ends at midnight has one row', () => {
    expect(listStoppedTimerRows('2027-03-08T00:00:00.000Z')).toMatchObject([
      {date: '2027-03-07', minutes: 120},
    ]);
  });

  test('a timer stopped after 60 hours is capped and needs review', () => {
    expect(listStoppedTimerRows('2027-03-10T10:00:00.000Z')).toMatchObject([
      {minutes: 120, needsReview: true},
      {minutes: 1320, needsReview: true},
    ]);
  });
});

describe('deriveTimer', () => {
  const running = buildRunningEntry();
  const serverTimer = {running, lastEntry: buildTimeEntry()};

  test("a queued stop makes the server's timer the last entry", () => {
    const stopped = queueEntry([
      buildStopRequest(running, '2027-03-10T11:30:00Z'),
    ]);

    expect(deriveTimer(serverTimer, [stopped], TODAY)).toMatchObject({
      running: null,
      lastEntry: {id: running.id, minutes: 30},
    });
  });

  test('a queued start runs with no server timer cached', () => {
    const started = queueEntry([buildCreateRequest(running)]);

    expect(deriveTimer(undefined, [started], TODAY).running).toBe(started);
  });

  test("another device's later timer wins over a queued start", () => {
    const earlier = queueEntry([
      buildCreateRequest(buildRunningEntry({start: '2027-03-10T08:00:00Z'})),
    ]);

    expect(deriveTimer(serverTimer, [earlier], TODAY).running).toBe(running);
  });

  test('a queued deletion ends the timer without offering to resume it', () => {
    const deleted = queueEntry([buildDeleteRequest(running)]);

    expect(deriveTimer(serverTimer, [deleted], TODAY)).toEqual({
      running: null,
      lastEntry: serverTimer.lastEntry,
    });
  });
});

describe('mergeEntries', () => {
  const entry = buildTimeEntry();

  test('a sent entry that the server lists appears once', () => {
    const sent = queueEntry(
      [{...buildCreateRequest(entry), result: entry}],
      'sent',
    );

    expect(mergeEntries([entry], [sent])).toEqual([sent]);
  });

  test('a sent deletion hides the cached row', () => {
    expect(
      mergeEntries([entry], [queueEntry([buildDeleteRequest(entry)], 'sent')]),
    ).toEqual([]);
  });

  test('an entry that is moved out of the list leaves it', () => {
    expect(
      mergeEntries(
        [entry],
        [queueEntry([buildCreateRequest(entry)])],
        () => false,
      ),
    ).toEqual([]);
  });
});
