import {useTranslation} from 'react-i18next';

import {
  ListItem,
  MemberAvatar,
  useEnums,
  useFormatters,
} from '../../components';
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
  return (
    <ListItem
      title={row.displayName}
      subtitle={[row.email, ...fieldNames.flatMap(describeField)].join('\n')}
      leading={<MemberAvatar name={row.displayName} />}
    />
  );
}
