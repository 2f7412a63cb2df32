import {useNavigation} from '@react-navigation/native';

import {
  ListItem,
  MemberAvatar,
  useEnums,
  useFormatters,
  useIsNarrow,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {getSubjectRoute} from '../../utils/subjectRoutes';

function formatQuantity({subjectType, summary}, formatters) {
  switch (subjectType) {
    case 'leave':
      return formatters.formatDays(summary.days);
    case 'expense':
      return formatters.formatMoney(summary.amount, summary.currency);
    default:
      return formatters.formatHours(summary.minutes / 60);
  }
}

/** A pending request, which opens its own screen. */
export function ApprovalRow({approval, note, control}) {
  const navigation = useNavigation();
  const {getEnumLabel} = useEnums();
  const formatters = useFormatters();
  const isNarrow = useIsNarrow();
  const {requester, subjectType, summary} = approval;
  const quantity = formatQuantity(approval, formatters);
  const hasValueColumn = !control && !isNarrow;
  const lines = [
    joinDetails(
      // A leave type already says that it is leave.
      subjectType !== 'leave' && getEnumLabel('subjectType', subjectType),
      summary.title,
      !hasValueColumn && quantity,
    ),
    formatters.formatDateRange(summary.startDate, summary.endDate, 'short'),
    note,
  ];

  function openRequest() {
    const {name, params} = getSubjectRoute(approval);
    navigation.navigate(name, params);
  }

  return (
    <ListItem
      leading={<MemberAvatar name={requester.displayName} decorative />}
      title={requester.displayName}
      subtitle={lines.filter(Boolean).join('\n')}
      value={hasValueColumn ? quantity : null}
      control={control}
      onPress={openRequest}
    />
  );
}
