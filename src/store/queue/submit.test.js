import {buildProblem, PENDING} from '../../../dev/testing/fakeServer';
import {advanceTime} from '../../../dev/testing/fakeTime';
import {
  buildClaimRequest,
  buildReceiptRequest,
} from '../../../dev/testing/queueRequests';
import {
  listKeptReceipts,
  listQueueItems,
  listSentOperations,
  listStatuses,
  startQueueApp,
} from '../../../dev/testing/queueTestApp';
import {SUBMIT_TIMEOUT_MS} from './createQueue';

const REFUSAL = buildProblem(422, 'date_in_future');

jest.useFakeTimers();

async function submitClaimWithReceipt(app) {
  const claim = buildClaimRequest();
  const receipt = await buildReceiptRequest(app.services, claim);
  await app.runtime.queue.submit([claim, receipt]);
  return {claim, receipt};
}

describe('submitting from a form', () => {
  it("resolves with the server's record when online", async () => {
    const app = await startQueueApp();
    const claim = buildClaimRequest();

    const actual = await app.runtime.queue.submit(claim);

    expect(actual).toEqual({outcome: 'sent', data: {id: claim.recordId}});
  });

  it('resolves as queued when offline', async () => {
    const app = await startQueueApp();
    app.setOffline();

    const actual = await app.runtime.queue.submit(buildClaimRequest());

    expect(actual).toEqual({outcome: 'queued'});
  });

  it('resolves as queued when the response is slow', async () => {
    const app = await startQueueApp({createExpense: PENDING});

    const submission = app.runtime.queue.submit(buildClaimRequest());
    await advanceTime(SUBMIT_TIMEOUT_MS);

    expect(await submission).toEqual({outcome: 'queued'});
  });

  it('returns an online refusal to the form', async () => {
    const app = await startQueueApp({createExpense: REFUSAL});

    const actual = await app.runtime.queue.submit(buildClaimRequest());

    expect(actual).toMatchObject({
      outcome: 'refused',
      error: {status: 422, code: 'date_in_future'},
    });
  });

  it('keeps no item or file of a refusal that the form shows', async () => {
    const app = await startQueueApp({createExpense: REFUSAL});

    await submitClaimWithReceipt(app);

    expect(listQueueItems(app)).toEqual([]);
    expect(listKeptReceipts(app)).toEqual([]);
  });

  it('rejects and sends nothing when storage fails', async () => {
    const app = await startQueueApp();
    app.fakes.storage.failWrites();

    const submission = app.runtime.queue.submit(buildClaimRequest());

    await expect(submission).rejects.toMatchObject({code: 'storage_failed'});
    expect(listSentOperations(app)).toEqual([]);
  });

  it('keeps no copy of the receipt when storage fails', async () => {
    const app = await startQueueApp();
    app.fakes.storage.failWrites();

    await expect(submitClaimWithReceipt(app)).rejects.toMatchObject({
      code: 'storage_failed',
    });

    expect(listKeptReceipts(app)).toEqual([]);
  });
});

describe('editing an unsent record', () => {
  const editClaim = claim =>
    buildClaimRequest({id: claim.recordId, amount: '20.00'});
  const resolveQueuedReceipt = app =>
    app.services.files.resolveReceipt(listQueueItems(app)[1].fileName);

  it('sends the edit at the position of the original', async () => {
    const app = await startQueueApp();
    app.setOffline();
    const claim = buildClaimRequest();
    await app.runtime.queue.submit([claim, buildClaimRequest({amount: '3'})]);

    await app.runtime.queue.submit(editClaim(claim), {replaceRecord: true});
    app.setOffline(false);
    await advanceTime();

    const actual = app.server
      .getRequests('createExpense')
      .map(({body}) => body.amount);
    expect(actual).toEqual(['20.00', '3']);
  });

  it('keeps the stored receipt that the edit passes again', async () => {
    const app = await startQueueApp();
    app.setOffline();
    const {claim, receipt} = await submitClaimWithReceipt(app);
    const expected = listKeptReceipts(app);
    const file = resolveQueuedReceipt(app);

    await app.runtime.queue.submit([editClaim(claim), {...receipt, file}], {
      replaceRecord: true,
    });

    expect(listKeptReceipts(app)).toEqual(expected);
  });

  it('keeps an edit that is refused again', async () => {
    const app = await startQueueApp({createExpense: REFUSAL});
    app.setOffline();
    const claim = buildClaimRequest();
    await app.runtime.queue.submit(claim);
    app.setOffline(false);
    await advanceTime();

    await app.runtime.queue.submit(editClaim(claim), {replaceRecord: true});

    expect(listQueueItems(app)).toMatchObject([
      {status: 'refused', args: {body: {amount: '20.00'}}},
    ]);
  });

  it('is possible after a restart on which the link is reported late', async () => {
    const app = await startQueueApp();
    app.setOffline();
    const claim = buildClaimRequest();
    await app.runtime.queue.submit(claim);
    jest.spyOn(app.fakes.network, 'addEventListener').mockReturnValue(() => {});
    const {runtime} = await app.restart();
    await advanceTime();

    const actual = await runtime.queue.submit(editClaim(claim), {
      replaceRecord: true,
    });

    expect(actual).toEqual({outcome: 'queued'});
  });

  it('rejects an edit of a claim that was sent with its receipt meanwhile', async () => {
    const app = await startQueueApp();
    app.setOffline();
    const {claim, receipt} = await submitClaimWithReceipt(app);
    const file = resolveQueuedReceipt(app);
    app.setOffline(false);
    await advanceTime();

    const edit = app.runtime.queue.submit(
      [editClaim(claim), {...receipt, file}],
      {replaceRecord: true},
    );

    await expect(edit).rejects.toMatchObject({code: 'already_sent'});
  });

  it('rejects an edit of a creation that may have arrived', async () => {
    const app = await startQueueApp({
      createExpense: buildProblem(500, 'internal_error'),
    });
    const claim = buildClaimRequest();
    await app.runtime.queue.submit(claim);

    const edit = app.runtime.queue.submit(editClaim(claim), {
      replaceRecord: true,
    });

    await expect(edit).rejects.toMatchObject({code: 'already_sent'});
  });
});

describe('discarding a record', () => {
  it('removes its items and its receipt', async () => {
    const app = await startQueueApp();
    app.setOffline();
    const {claim} = await submitClaimWithReceipt(app);

    await app.runtime.queue.discardRecord(claim.recordId);

    expect(listStatuses(app)).toEqual([]);
    expect(listKeptReceipts(app)).toEqual([]);
  });
});
