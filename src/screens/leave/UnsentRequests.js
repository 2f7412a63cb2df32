import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  ActionMenuSheet,
  ConfirmationSheet,
  ListItem,
  ListSection,
  StatusLabel,
  useAction,
  useFormatters,
  useSheet,
} from '../../components';
import {useQueueActions} from '../../store';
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
  const {discardRecord, retryRecord} = useQueueActions();
  const [retryRequest] = useAction(retryRecord);
  const menu = useSheet();
  const discardSheet = useSheet();

  const selected = menu.payload;
  const formatDates = ({body}) => formatDateRange(body.startDate, body.endDate);
  const selectedDates = selected ? formatDates(selected) : '';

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
      <ActionMenuSheet
        {...menu.props}
        title={selectedDates}
        actions={[
          selected?.isEditable && {
            icon: 'edit-2',
            label: t('common:actions.edit'),
            onPress: () =>
              navigation.navigate('LeaveRequestForm', {unsentId: selected.id}),
          },
          selected?.status === 'refused' && {
            icon: 'refresh-cw',
            label: t('unsent.retry'),
            onPress: () => retryRequest(selected.id),
          },
          {
            icon: 'trash-2',
            label: t('common:actions.discard'),
            destructive: true,
            onPress: discardSheet.open,
          },
        ]}
      />
      <ConfirmationSheet
        {...discardSheet.props}
        title={t('unsent.discardTitle')}
        message={
          selected?.isEditable
            ? t('unsent.discardMessage', {dates: selectedDates})
            : t('unsent.discardAttemptedMessage', {dates: selectedDates})
        }
        confirmLabel={t('common:actions.discard')}
        onlineOnly={false}
        onConfirm={() => discardRecord(selected.id)}
      />
    </>
  );
}
