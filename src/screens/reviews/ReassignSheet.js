import {useTranslation} from 'react-i18next';

import {FormSheet, Text} from '../../components';
import {useReassignReviewMutation} from '../../services/api';
import {MemberField} from '../people/MemberField';

export function ReassignSheet({participant, ...sheetProps}) {
  const {t} = useTranslation('reviews');
  const [reassignReview] = useReassignReviewMutation();
  if (!participant) {
    return null;
  }
  const {member, managerReviewId, reviewerId, reviewerName} = participant;
  return (
    <FormSheet
      {...sheetProps}
      title={t('reassign.title', {name: member.displayName})}
      submitLabel={t('reassign.label')}
      successMessage={t('reassign.done')}
      confirmDiscard={false}
      defaultValues={{reviewerId: null}}
      onSubmit={body => reassignReview({id: managerReviewId, body}).unwrap()}>
      <Text color="textSecondary">
        {t('reassign.message', {name: reviewerName})}
      </Text>
      <MemberField
        name="reviewerId"
        label={t('reassign.reviewer')}
        required
        isEligible={({id, status}) =>
          status === 'active' && id !== member.id && id !== reviewerId
        }
      />
    </FormSheet>
  );
}
