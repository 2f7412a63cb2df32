import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListItem, MemberAvatar, TagBadge} from '../../components';
import {useReviewDraft} from '../../store';

export function OpenReviewRow({review}) {
  const {t} = useTranslation('reviews');
  const navigation = useNavigation();
  const {draft} = useReviewDraft(review.id);
  const {scores, comments} = draft?.content ?? review;
  const done = Object.keys(scores).length;
  const isStarted = done > 0 || comments !== '';
  return (
    <ListItem
      title={review.kind === 'self' ? t('ownSelfReview') : review.memberName}
      subtitle={
        isStarted
          ? t('scoredCount', {done, total: review.criteria.length})
          : t('notStarted')
      }
      leading={<MemberAvatar name={review.memberName} decorative />}
      badge={
        draft ? <TagBadge label={t('saveState.unsent')} tone="warning" /> : null
      }
      chevron
      onPress={() => navigation.navigate('ReviewDetail', {reviewId: review.id})}
    />
  );
}
