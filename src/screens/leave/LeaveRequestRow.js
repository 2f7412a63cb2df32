import {useNavigation} from '@react-navigation/native';

import {ListItem, StatusLabel, useFormatters} from '../../components';
import {joinDetails} from '../../utils/joinDetails';

export function LeaveRequestRow({request}) {
  const navigation = useNavigation();
  const {formatDateRange, formatDays} = useFormatters();
  return (
    <ListItem
      title={formatDateRange(request.startDate, request.endDate)}
      subtitle={joinDetails(request.leaveTypeName, formatDays(request.days))}
      badge={<StatusLabel kind="leaveStatus" value={request.status} />}
      onPress={() =>
        navigation.navigate('LeaveRequestDetail', {requestId: request.id})
      }
    />
  );
}
