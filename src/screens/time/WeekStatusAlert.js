import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {InlineAlert} from '../../components';

const APPEARANCES = {
  submitted: {tone: 'info', icon: 'lock'},
  approved: {tone: 'success'},
  rejected: {tone: 'danger'},
  draft: {tone: 'warning', icon: 'unlock'},
};

/** Where the member's week stands after its first submission. A draft is then a reopened week. */
export function WeekStatusAlert({week}) {
  const {t} = useTranslation('time');
  const navigation = useNavigation();
  if (!week.id) {
    return null;
  }
  const rejection = week.approvals
    .filter(step => step.status === 'rejected')
    .pop();
  return (
    <InlineAlert
      {...APPEARANCES[week.status]}
      title={t(`status.${week.status}.title`)}
      message={t(`status.${week.status}.message`, {
        name: rejection?.approverName,
        comment: rejection?.comment,
      })}
      action={{
        label: t('week.viewSteps'),
        onPress: () =>
          navigation.navigate('TimesheetDetail', {timesheetId: week.id}),
      }}
    />
  );
}
