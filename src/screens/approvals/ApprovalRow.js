import {useNavigation} from '@react-navigation/native';

import {
  ListItem,
  MemberAvatar,
  useEnums,
  useFormatters,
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

/** A pending request, which opens its own screen. With `control`, the quantity joins the subtitle. */
export function ApprovalRow({approval, note, control}) {
  const navigation = useNavigation();
  const {getEnumLabel} = useEnums();
  const formatters = useFormatters();
  const {requester, subjectType, summary} = approval;
  const quantity = formatQuantity(approval, formatters);
  const details = joinDetails(
    // A leave type already says that it is leave.
    subjectType !== 'leave' && getEnumLabel('subjectType', subjectType),
    summary.title,
    formatters.formatDateRange(summary.startDate, summary.endDate, 'short'),
    control && quantity,
  );

  function openRequest() {
    const {name, params} = getSubjectRoute(approval);
    navigation.navigate(name, params);
  }

  return (
    <ListItem
      leading={<MemberAvatar name={requester.displayName} decorative />}
      title={requester.displayName}
      subtitle={note ? `${details}\n${note}` : details}
      value={control ? null : quantity}
      control={control}
      onPress={openRequest}
    />
  );
}
