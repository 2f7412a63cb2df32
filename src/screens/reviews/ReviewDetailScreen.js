import {useTranslation} from 'react-i18next';

import {hasUsableData, QueryBoundary, ScreenLayout} from '../../components';
import {useGetReviewQuery} from '../../services/api';
import {usePagedQuery} from '../../store';
import {isGoneError} from '../../utils/errors';
import {ReviewForm} from './ReviewForm';
import {ReviewResult} from './ReviewResult';
import {UnsavedDraftNotice} from './UnsavedDraftNotice';

/** The form while the user may edit the review, and otherwise both reviews of that person and cycle. */
export function ReviewDetailScreen({route}) {
  const {t} = useTranslation('reviews');
  const {reviewId} = route.params;
  const query = useGetReviewQuery({id: reviewId});
  const review = hasUsableData(query) ? query.currentData : undefined;
  const pairQuery = usePagedQuery(
    'listReviews',
    {cycleId: review?.cycleId, memberId: review?.memberId},
    {skip: !review},
  );
  const counterpart = pairQuery.items.find(({kind}) => kind !== review?.kind);

  if (review?.canEdit) {
    return (
      <ReviewForm key={reviewId} review={review} counterpart={counterpart} />
    );
  }
  return (
    <ScreenLayout title={t('review')} query={query}>
      {review || isGoneError(query.error) ? (
        <UnsavedDraftNotice reviewId={reviewId} />
      ) : null}
      <QueryBoundary
        query={{...query, data: review}}
        goneMessage={t('result.gone')}>
        {() => (
          <ReviewResult
            review={review}
            counterpart={counterpart}
            pairQuery={pairQuery}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
