import {useTranslation} from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  useFormatters,
  useSheet,
} from '../../components';
import {useCancelLeaveRequestMutation} from '../../services/api';
import {useSession} from '../../store';

export function CancelRequestButton({request}) {
  const {t} = useTranslation('leave');
  const {member} = useSession();
  const {formatDateRange, formatDays} = useFormatters();
  const [cancelLeaveRequest] = useCancelLeaveRequestMutation();
  const sheet = useSheet();
  const details = {
    name: request.memberName,
    dates: formatDateRange(request.startDate, request.endDate),
    days: formatDays(request.days),
  };

  return (
    <>
      {request.canCancel ? (
        <Button
          label={t('cancel.action')}
          variant="destructive"
          onlineOnly
          onPress={sheet.open}
        />
      ) : null}
      <ConfirmationSheet
        {...sheet.props}
        title={t('cancel.title')}
        message={
          request.memberId === member.id
            ? t('cancel.ownMessage', details)
            : t('cancel.memberMessage', details)
        }
        confirmLabel={t('cancel.action')}
        cancelLabel={t('cancel.keep')}
        onConfirm={() => cancelLeaveRequest({id: request.id}).unwrap()}
        successMessage={t('cancel.done')}
      />
    </>
  );
}
