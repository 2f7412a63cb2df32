import {useDispatch, useSelector} from 'react-redux';

import {useRuntime} from '../RuntimeContext';
import {selectMemberKey} from '../session/sessionSlice';
import {draftEdited, draftRemoved, selectDrafts} from './reviewDraftsSlice';

/**
 * `draft` is `{content, error}` while the review has an edit that the server has not confirmed.
 * `editDraft` stores one, which is sent shortly after. `saveDraft` sends it now.
 */
export function useReviewDraft(reviewId) {
  const dispatch = useDispatch();
  const {draftSender} = useRuntime();
  const memberKey = useSelector(selectMemberKey);
  const draft = useSelector(state => selectDrafts(state)[reviewId]);
  return {
    draft,
    editDraft: (content, updatedAt) =>
      dispatch(draftEdited({memberKey, reviewId, content, updatedAt})),
    saveDraft: () => draftSender.saveDraft(reviewId),
    discardDraft: () => dispatch(draftRemoved({memberKey, reviewId})),
  };
}
