import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {
  ListItem,
  Stack,
  StatusLabel,
  Text,
  useFormatters,
  useIsNarrow,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {useExpenseText} from './useExpenseText';

const CATEGORY_ICONS = {
  travel: 'navigation',
  meals: 'coffee',
  equipment: 'package',
  software: 'monitor',
  other: 'file-text',
};

/** A claim in a list. `statusLabel` and `itemProps` replace the defaults, for a queued claim. */
export function ExpenseRow({
  expense,
  showMember = false,
  dateStyle = 'short',
  statusLabel = <StatusLabel kind="expenseStatus" value={expense.status} />,
  ...itemProps
}) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const {formatDate} = useFormatters();
  const {getTitle, formatAmount} = useExpenseText();

  return (
    <ListItem
      icon={isNarrow ? undefined : CATEGORY_ICONS[expense.category]}
      title={getTitle(expense)}
      subtitle={joinDetails(
        formatDate(expense.date, dateStyle),
        showMember ? expense.memberName : expense.projectName,
      )}
      trailing={
        <Stack gap="xs" style={styles.figures}>
          <Text variant="number" color="text" align="right">
            {formatAmount(expense)}
          </Text>
          {statusLabel}
        </Stack>
      }
      onPress={() =>
        navigation.navigate('ExpenseDetail', {expenseId: expense.id})
      }
      {...itemProps}
    />
  );
}

const styles = StyleSheet.create({
  figures: {flexShrink: 1, alignItems: 'flex-end'},
});
