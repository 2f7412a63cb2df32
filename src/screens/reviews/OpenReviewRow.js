import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ListItem, MemberAvatar, TagBadge} from '../../components';
import {useReviewDraft} from '../../store';
import {hasContent} from './reviewRules';

export function OpenReviewRow({review}) {
  const {t} = useTranslation('reviews');
  const navigation = useNavigation();
  const {draft} = useReviewDraft(review.id);
  const content = draft?.content ?? review;
  const progress = {
    done: Object.keys(content.scores).length,
    total: review.criteria.length,
  };
  return (
    <ListItem
      title={review.kind === 'self' ? t('ownSelfReview') : review.memberName}
      subtitle={
        hasContent(content) ? t('scoredCount', progress) : t('notStarted')
      }
      leading={<MemberAvatar name={review.memberName} />}
      badge={
        draft ? <TagBadge label={t('saveState.unsent')} tone="warning" /> : null
      }
      chevron
      onPress={() => navigation.navigate('ReviewDetail', {reviewId: review.id})}
    />
  );
}
