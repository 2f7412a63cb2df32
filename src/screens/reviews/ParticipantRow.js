import {useTranslation} from 'react-i18next';

import {ListItem, MemberAvatar, Row, StatusLabel} from '../../components';
import {isSubmitted} from './reviewRules';

function SubmissionStatus({kind, status}) {
  const {t} = useTranslation('reviews');
  return isSubmitted(status) ? (
    <StatusLabel label={t(`participants.submitted.${kind}`)} tone="success" />
  ) : (
    <StatusLabel label={t(`participants.missing.${kind}`)} tone="neutral" />
  );
}

export function ParticipantRow({participant, isOwn, isCycleShared, onPress}) {
  const {t} = useTranslation('reviews');
  const {member, isDeactivated, selfStatus, managerStatus, reviewerName} =
    participant;
  const ownText = isCycleShared
    ? t('participants.ownMissing')
    : t('participants.ownHidden');
  const noReviewerText = isOwn ? ownText : t('participants.noReviewer');
  return (
    <ListItem
      title={member.displayName}
      titleLines={0}
      subtitle={
        reviewerName
          ? t('participants.reviewer', {name: reviewerName})
          : noReviewerText
      }
      leading={<MemberAvatar name={member.displayName} />}
      badge={
        isDeactivated ? (
          <StatusLabel kind="memberStatus" value="deactivated" />
        ) : null
      }
      chevron={Boolean(onPress)}
      onPress={onPress}>
      <Row gap="md" wrap>
        <SubmissionStatus kind="self" status={selfStatus} />
        {managerStatus ? (
          <SubmissionStatus kind="manager" status={managerStatus} />
        ) : null}
      </Row>
    </ListItem>
  );
}
