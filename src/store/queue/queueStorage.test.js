import {advanceTime} from '../../../dev/testing/fakeTime';
import {buildClaimRequest} from '../../../dev/testing/queueRequests';
import {listQueueItems, startQueueApp} from '../../../dev/testing/queueTestApp';
import queueOfVersion1 from './fixtures/queue-v1.json';

jest.useFakeTimers();

// The key and the path are written out because installed apps have stored data under them.
async function restartWithStoredQueue(text) {
  const app = await startQueueApp({updateTimeEntry: {}});
  await advanceTime();
  app.setOffline();
  await app.fakes.storage.setItem(
    `crewline:queue:https://crewline.test/${app.me.member.id}`,
    text,
  );
  await app.fakes.fileSystem.writeFile(
    `/documents/receipts/${queueOfVersion1.items.at(-1).fileName}`,
    'jpeg bytes',
  );
  return app.restart();
}

// Never edit the fixture: a later format needs a migration that opens it, and a fixture of its own.
describe('a queue stored by release 1.0', () => {
  it('opens with every item', async () => {
    const app = await restartWithStoredQueue(JSON.stringify(queueOfVersion1));

    expect(listQueueItems(app)).toEqual(queueOfVersion1.items);
  });

  it('sends every item but the refused one', async () => {
    const app = await restartWithStoredQueue(JSON.stringify(queueOfVersion1));
    const expected = queueOfVersion1.items
      .filter(item => item.status === 'queued')
      .map(item => item.operation);

    app.setOffline(false);
    await advanceTime();

    const actual = app.server
      .getRequests()
      .map(request => request.operationId)
      .filter(operationId => expected.includes(operationId));
    expect(actual).toEqual(expected);
  });
});

describe.each([
  ['damaged', '{"version":1,"items":[{'],
  ['of a later version', '{"version":99,"items":[]}'],
])('a stored queue that is %s', (_, text) => {
  it('is reported', async () => {
    const app = await restartWithStoredQueue(text);

    expect(app.store.getState().storage.failureCount).toBe(1);
  });

  it('is not overwritten by a new item', async () => {
    const app = await restartWithStoredQueue(text);

    await app.runtime.queue.submit(buildClaimRequest());

    const {getAllKeys, getItem} = app.fakes.storage;
    const actual = await Promise.all((await getAllKeys()).map(getItem));
    expect(actual).toContain(text);
  });
});
