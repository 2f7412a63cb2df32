import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ListItem,
  MemberAvatar,
  StatusLabel,
  useFormatters,
  useIsNarrow,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';

export const getAbsenceKey = ({memberId, startDate}) =>
  `${memberId}:${startDate}`;

/** Shows the leave type, and opens the request, only when the server sent them. */
export function AbsenceRow({absence}) {
  const {t} = useTranslation('planning');
  const navigation = useNavigation();
  const {formatDateRange} = useFormatters();
  const isNarrow = useIsNarrow();
  const {displayName, requestId} = absence;
  // A request's screen lists other requests, and `navigate` would replace it with them.
  const openRequest = () => navigation.push('LeaveRequestDetail', {requestId});

  return (
    <ListItem
      leading={<MemberAvatar name={displayName} />}
      title={displayName}
      subtitle={joinDetails(
        absence.leaveTypeName ?? t('away'),
        formatDateRange(
          absence.startDate,
          absence.endDate,
          isNarrow ? 'short' : 'long',
        ),
        absence.halfDay && t('halfDay'),
      )}
      badge={
        absence.isPending ? (
          <StatusLabel kind="leaveStatus" value="pending" />
        ) : null
      }
      onPress={requestId ? openRequest : undefined}
    />
  );
}
