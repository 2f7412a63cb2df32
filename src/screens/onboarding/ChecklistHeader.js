import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  MemberAvatar,
  MetricRow,
  useFormatters,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {useHireDateText} from './useHireDateText';

export function ChecklistHeader({progress}) {
  const {t} = useTranslation('onboarding');
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const {member, itemCount, doneCount, overdueCount} = progress;
  const hireDateText = useHireDateText(progress.hireDate);
  const metrics = [
    {label: t('checklist.done'), value: formatNumber(doneCount)},
    {label: t('checklist.open'), value: formatNumber(itemCount - doneCount)},
    {
      label: t('common:words.overdue'),
      value: formatNumber(overdueCount),
      color: overdueCount > 0 ? 'danger' : undefined,
    },
  ];

  return (
    <>
      <ListSection>
        <ListItem
          title={member.displayName}
          subtitle={joinDetails(member.team, hireDateText)}
          leading={<MemberAvatar name={member.displayName} size="large" />}
          onPress={() =>
            navigation.navigate('MemberProfile', {memberId: member.id})
          }
        />
      </ListSection>
      {itemCount > 0 ? <MetricRow metrics={metrics} /> : null}
    </>
  );
}
