import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ListItem,
  MemberAvatar,
  useEnums,
  useFormatters,
  useIsNarrow,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {getSubjectRoute} from '../../utils/subjectRoutes';

/** A pending request, which opens its own screen. */
export function ApprovalRow({approval, note, control}) {
  const {t} = useTranslation('approvals');
  const navigation = useNavigation();
  const {getEnumLabel} = useEnums();
  const {formatDateRange, formatDays, formatDuration, formatMoney} =
    useFormatters();
  const isNarrow = useIsNarrow();
  const {requester, subjectType, summary} = approval;

  function formatQuantity() {
    switch (subjectType) {
      case 'leave':
        return formatDays(summary.days);
      case 'expense':
        return formatMoney(summary.amount, summary.currency);
      default:
        return t('common:units.hours', {
          value: formatDuration(summary.minutes),
        });
    }
  }

  const quantity = formatQuantity();
  const hasValueColumn = !control && !isNarrow;
  // `summary.title` is the leave type of a leave request, and the project of a claim.
  const isLeave = subjectType === 'leave';
  const lines = [
    joinDetails(
      isLeave ? summary.title : getEnumLabel('subjectType', subjectType),
      formatDateRange(summary.startDate, summary.endDate, 'short'),
    ),
    joinDetails(!hasValueColumn && quantity, !isLeave && summary.title),
    note,
  ];

  function openRequest() {
    const {name, params} = getSubjectRoute(approval);
    navigation.navigate(name, params);
  }

  return (
    <ListItem
      leading={
        control && isNarrow ? null : (
          <MemberAvatar name={requester.displayName} />
        )
      }
      title={requester.displayName}
      subtitle={lines.filter(Boolean).join('\n')}
      value={hasValueColumn ? quantity : null}
      control={control}
      onPress={openRequest}
    />
  );
}
