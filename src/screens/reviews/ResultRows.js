import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ListItem,
  MemberAvatar,
  StatusLabel,
  useFormatters,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {getAverageScore, getPrimaryReview, isSubmitted} from './reviewRules';

function ResultRow({pair, ...itemProps}) {
  const {t} = useTranslation('reviews');
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const review = getPrimaryReview(pair);
  const describeAverage = kind =>
    isSubmitted(pair[kind]?.status) &&
    t(`averages.${kind}`, {
      score: formatNumber(getAverageScore(pair[kind].scores), 1, 1),
    });
  return (
    <ListItem
      subtitle={
        joinDetails(describeAverage('self'), describeAverage('manager')) ||
        t('notSubmitted')
      }
      badge={<StatusLabel kind="reviewStatus" value={review.status} />}
      onPress={() => navigation.navigate('ReviewDetail', {reviewId: review.id})}
      {...itemProps}
    />
  );
}

export function OwnResultRow({pair}) {
  return (
    <ResultRow
      pair={pair}
      title={getPrimaryReview(pair).cycleName}
      icon="award"
    />
  );
}

export function TeamResultRow({pair}) {
  const {t} = useTranslation('reviews');
  const {memberName, kind} = getPrimaryReview(pair);
  // "Submitted" would suggest that the manager review is done.
  const selfOnlyProps = kind === 'self' && {
    badge: <StatusLabel label={t('selfOnly')} />,
  };
  return (
    <ResultRow
      pair={pair}
      title={memberName}
      {...selfOnlyProps}
      leading={<MemberAvatar name={memberName} />}
    />
  );
}
