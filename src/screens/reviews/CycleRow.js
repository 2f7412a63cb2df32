import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ProgressBar,
  Stack,
  StatusLabel,
  Text,
  useFormatters,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {getCompletion} from './reviewRules';

export function CycleRow({cycle}) {
  const {t} = useTranslation('reviews');
  const navigation = useNavigation();
  const {formatDateRange} = useFormatters();
  const completion = getCompletion(cycle);
  const completionText = t('cycle.submittedCount', completion);
  return (
    <ListItem
      title={cycle.name}
      subtitle={formatDateRange(cycle.periodStart, cycle.periodEnd, 'short')}
      badge={<StatusLabel kind="cycleStatus" value={cycle.status} />}
      onPress={() =>
        navigation.navigate('ReviewCycleDetail', {cycleId: cycle.id})
      }>
      {cycle.status === 'draft' ? null : (
        <Stack gap="sm">
          <ProgressBar value={completion.done / completion.total} />
          <Text variant="caption">
            {joinDetails(
              completionText,
              cycle.sharedAt ? t('cycle.shared') : t('cycle.notShared'),
            )}
          </Text>
        </Stack>
      )}
    </ListItem>
  );
}
