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
  const isOwn = request.memberId === member.id;
  const isCapped = request.years.some(({available}) => available !== null);
  const details = {
    name: request.memberName,
    dates: formatDateRange(request.startDate, request.endDate),
  };
  const sentences = [
    isOwn
      ? t('cancel.ownMessage', details)
      : t('cancel.memberMessage', details),
    isCapped && t('cancel.refund', {days: formatDays(request.days)}),
    t('cancel.irreversible'),
  ];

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
        message={sentences.filter(Boolean).join(' ')}
        confirmLabel={t('cancel.action')}
        cancelLabel={t('cancel.keep')}
        onConfirm={() => cancelLeaveRequest({id: request.id}).unwrap()}
        successMessage={t('cancel.done')}
      />
    </>
  );
}
