import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  ListItem,
  MemberAvatar,
  Text,
  useEnums,
  useFormatters,
} from '../../components';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {listBalanceTotals} from './listBalanceTotals';

const NEW_PERSON_FIELDS = [
  'role',
  'team',
  'managerEmail',
  'hireDate',
  'balances',
];

/** Shows every value of a new person, and only the changed values of an existing one. */
export function PersonRow({row}) {
  const {t} = useTranslation('import');
  const {getEnumLabel} = useEnums();
  const {formatDate, formatNumber} = useFormatters();
  const values = {
    ...row,
    role: getEnumLabel('role', row.role),
    hireDate: row.hireDate && formatDate(row.hireDate, 'full'),
  };

  function describeBalance(balance) {
    const totals = listBalanceTotals(balance, {t, formatNumber});
    return `${balance.leaveTypeName}: ${joinDetails(...totals)}`;
  }

  function describeField(name) {
    if (name === 'balances') {
      return row.balances.map(describeBalance);
    }
    return values[name] ? [t(`fields.${name}`, {value: values[name]})] : [];
  }

  const fieldNames =
    row.change === 'create' ? NEW_PERSON_FIELDS : row.changedFields;
  const details = fieldNames.flatMap(describeField);
  return (
    <ListItem
      title={row.displayName}
      titleLines={0}
      subtitle={row.email}
      leading={<MemberAvatar name={row.displayName} />}>
      {details.length > 0 ? (
        <Text variant="secondary" style={styles.details}>
          {details.join('\n')}
        </Text>
      ) : null}
    </ListItem>
  );
}

// The indent is the width of the avatar and its gap.
const styles = StyleSheet.create({
  details: {paddingLeft: spacing.xxl + spacing.md},
});
