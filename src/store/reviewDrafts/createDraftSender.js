import {api, unwrapResult} from '../../services/api';
import {isGoneError, isStaleError} from '../../utils/errors';
import {selectIsOffline} from '../connectivity/connectivitySlice';
import {combineCleanups, observeAppState, observeState} from '../observeState';
import {selectMemberKey} from '../session/sessionSlice';
import {
  draftFailed,
  draftRebased,
  draftRemoved,
  selectDrafts,
} from './reviewDraftsSlice';

export const SAVE_DELAY_MS = 800;
export const RETRY_DELAY_MS = 10_000;

const HTTP_UNPROCESSABLE_CONTENT = 422;

// Sending again cannot change these responses. The draft stays, so that its text can be copied.
function isRefused({error}) {
  return isGoneError(error) || error?.status === HTTP_UNPROCESSABLE_CONTENT;
}

/** Sends the stored review drafts one request at a time, whichever screen is open. */
export function createDraftSender({store, client}) {
  let lastSave = Promise.resolve();
  const getDrafts = () => selectDrafts(store.getState());

  function putDraft(id, content, updatedAt) {
    const request = {id, body: {...content, updatedAt}};
    return store
      .dispatch(api.endpoints.updateReview.initiate(request, {track: false}))
      .unwrap();
  }

  async function fetchVersion(id) {
    const review = unwrapResult(await client.callOperation('getReview', {id}));
    return review.updatedAt;
  }

  // The version keeps a request that timed out from overwriting a later one. A newer version
  // comes from such a request or from the author's other device, and the text typed here replaces it.
  async function putOverLatestVersion(id, {content, updatedAt}) {
    try {
      return await putDraft(id, content, updatedAt);
    } catch (error) {
      if (!isStaleError(error)) {
        throw error;
      }
      return putDraft(id, content, await fetchVersion(id));
    }
  }

  async function sendDraft(reviewId) {
    const key = {memberKey: selectMemberKey(store.getState()), reviewId};
    const draft = getDrafts()[reviewId];
    if (!draft) {
      return;
    }
    let saved;
    try {
      saved = await putOverLatestVersion(reviewId, draft);
    } catch (error) {
      store.dispatch(draftFailed({...key, error}));
      throw error;
    }
    store.dispatch(
      api.util.updateQueryData('getReview', {id: reviewId}, () => saved),
    );
    const isLatestEdit = getDrafts()[reviewId]?.content === draft.content;
    store.dispatch(
      isLatestEdit
        ? draftRemoved(key)
        : draftRebased({...key, updatedAt: saved.updatedAt}),
    );
  }

  /** Sends the review's draft after any running save. Rejects with the API error, which the draft also records. */
  function saveDraft(reviewId) {
    const save = lastSave.then(() => sendDraft(reviewId));
    lastSave = save.catch(() => {});
    return save;
  }

  function listSendableIds() {
    const drafts = selectIsOffline(store.getState()) ? {} : getDrafts();
    return Object.keys(drafts).filter(reviewId => !isRefused(drafts[reviewId]));
  }

  function startSending() {
    let timeoutId;
    const saveAll = () => Promise.allSettled(listSendableIds().map(saveDraft));

    function scheduleSave() {
      clearTimeout(timeoutId);
      const reviewIds = listSendableIds();
      if (reviewIds.length > 0) {
        const isRetry = reviewIds.every(
          reviewId => getDrafts()[reviewId].error,
        );
        timeoutId = setTimeout(
          saveAll,
          isRetry ? RETRY_DELAY_MS : SAVE_DELAY_MS,
        );
      }
    }

    scheduleSave();
    return combineCleanups([
      observeState(store, selectDrafts, scheduleSave),
      observeState(store, selectIsOffline, saveAll),
      observeAppState('background', saveAll),
      () => clearTimeout(timeoutId),
    ]);
  }

  return {saveDraft, startSending};
}
