import {useTranslation} from 'react-i18next';

import {useQueueActions} from '../../store';
import {useAction} from '../useAction';
import {ActionMenuSheet} from './ActionMenuSheet';
import {ConfirmationSheet} from './ConfirmationSheet';
import {useSheet} from './useSheet';

/**
 * Edit, resend and discard for a `record` of the offline queue, `{id, status, isEditable}`.
 * Without `onEdit`, the menu has no Edit. Without `onDiscard`, all of the record's items are discarded.
 */
export function UnsentRecordMenu({
  record,
  onEdit,
  onDiscard,
  discardTitle,
  discardMessage,
  ...menuProps
}) {
  const {t} = useTranslation();
  const {discardRecord, retryRecord} = useQueueActions();
  const [resendRecord] = useAction(retryRecord);
  const discardSheet = useSheet();

  return (
    <>
      <ActionMenuSheet
        {...menuProps}
        actions={[
          onEdit && {
            icon: 'edit-2',
            label: t('common:actions.edit'),
            description: record?.isEditable
              ? undefined
              : t('network:editLocked'),
            disabled: !record?.isEditable,
            onPress: onEdit,
          },
          record?.status === 'refused' && {
            icon: 'refresh-cw',
            label: t('common:actions.resend'),
            onPress: () => resendRecord(record.id),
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
        title={discardTitle}
        message={discardMessage}
        confirmLabel={t('common:actions.discard')}
        onlineOnly={false}
        onConfirm={onDiscard ?? (() => discardRecord(record.id))}
      />
    </>
  );
}
