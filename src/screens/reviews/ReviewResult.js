import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, InlineAlert} from '../../components';
import {useSession} from '../../store';
import {getErrorText} from '../../utils/errors';
import {CommentsCard} from './CommentsCard';
import {ReviewHeader} from './ReviewHeader';
import {isSubmitted} from './reviewRules';
import {ScoreTable} from './ScoreTable';

/** Returns the key of the note that explains what is missing or hidden, or null. */
function findNoteKey({review, managerReview, isOwn, isPairLoaded}) {
  if (!isSubmitted(review.status)) {
    return review.cycleStatus === 'closed' ? 'closedDraft' : 'deactivatedDraft';
  }
  if (managerReview?.status === 'submitted') {
    return 'notShared';
  }
  if (isOwn && !managerReview && isPairLoaded) {
    return review.isCycleShared ? 'noManagerReview' : 'awaitingSharing';
  }
  return null;
}

export function ReviewResult({review, counterpart, pairQuery}) {
  const {t} = useTranslation('reviews');
  const navigation = useNavigation();
  const {member} = useSession();
  const visibleReviews = isSubmitted(counterpart?.status)
    ? [review, counterpart]
    : [review];
  const [selfReview, managerReview] = ['self', 'manager'].map(kind =>
    visibleReviews.find(item => item.kind === kind),
  );
  const reviews = [selfReview, managerReview].filter(Boolean);
  const isPairLoaded = pairQuery.data !== undefined;
  const noteKey = findNoteKey({
    review,
    managerReview,
    isOwn: review.memberId === member.id,
    isPairLoaded,
  });

  return (
    <>
      <ReviewHeader review={review} />
      {noteKey ? (
        <InlineAlert
          tone="info"
          message={t(`result.notes.${noteKey}`, {name: review.memberName})}
        />
      ) : null}
      {pairQuery.error && !isPairLoaded ? (
        <InlineAlert
          title={t('result.counterpartFailed')}
          message={getErrorText(pairQuery.error)}
          action={{
            label: t('common:actions.retry'),
            onPress: pairQuery.refetch,
          }}
        />
      ) : null}
      <ScoreTable criteria={review.criteria} reviews={reviews} />
      {reviews.map(({id, kind, reviewerName, comments}) => (
        <CommentsCard
          key={id}
          title={t(`result.comments.${kind}`, {name: reviewerName})}
          comments={comments}
        />
      ))}
      {counterpart?.canEdit ? (
        <Button
          label={t(`result.write.${counterpart.kind}`)}
          icon="edit-2"
          onPress={() =>
            navigation.replace('ReviewDetail', {reviewId: counterpart.id})
          }
        />
      ) : null}
    </>
  );
}
