import {buildRunningEntry, buildTimeEntry} from '../../testing/timeBuilders';
import {
  buildCreateRequest,
  buildDeleteRequest,
  buildStopRequest,
} from './entryRequests';
import {buildQueuedEntry, deriveTimer, mergeEntries} from './queuedEntries';

const TODAY = '2027-03-10';

function queueEntry(requests, status = 'queued') {
  return buildQueuedEntry({status, items: requests}, instant =>
    instant.slice(0, 10),
  );
}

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
