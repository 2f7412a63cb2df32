import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  StatusLabel,
  UnsentRecordMenu,
  useFormatters,
  useSheet,
} from '../../components';
import {getErrorText} from '../../utils/errors';
import {joinDetails} from '../../utils/joinDetails';

function UnsentRequestRow({request, title, onPress}) {
  const {formatDays} = useFormatters();
  const {memberName, leaveTypeName, days} = request.display;
  const isRefused = request.status === 'refused';
  const summary = joinDetails(
    memberName,
    leaveTypeName,
    days ? formatDays(days) : null,
  );
  return (
    <ListItem
      title={title}
      subtitle={isRefused ? getErrorText(request.error) : summary}
      subtitleColor={isRefused ? 'danger' : undefined}
      badge={<StatusLabel kind="queueStatus" value={request.status} />}
      onPress={onPress}
    />
  );
}

/** The queued and refused `requests`, each with a menu to edit, resend or discard it. */
export function UnsentRequests({requests}) {
  const {t} = useTranslation('leave');
  const navigation = useNavigation();
  const {formatDateRange} = useFormatters();
  const menu = useSheet();

  const selectedRequest = menu.payload;
  const formatDates = ({body}) => formatDateRange(body.startDate, body.endDate);
  const selectedDates = selectedRequest ? formatDates(selectedRequest) : '';

  return (
    <>
      <ListSection title={t('unsent.title')}>
        {requests.map(request => (
          <UnsentRequestRow
            key={request.id}
            request={request}
            title={formatDates(request)}
            onPress={() => menu.open(request)}
          />
        ))}
      </ListSection>
      <UnsentRecordMenu
        {...menu.props}
        title={selectedDates}
        record={selectedRequest}
        onEdit={() =>
          navigation.navigate('LeaveRequestForm', {
            unsentId: selectedRequest.id,
          })
        }
        discardTitle={t('unsent.discardTitle')}
        discardMessage={
          selectedRequest?.isEditable
            ? t('unsent.discardMessage', {dates: selectedDates})
            : t('unsent.discardAttemptedMessage', {dates: selectedDates})
        }
      />
    </>
  );
}
