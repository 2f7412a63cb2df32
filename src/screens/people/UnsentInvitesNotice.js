import {useTranslation} from 'react-i18next';

import {ConfirmationSheet, InlineAlert, useSheet} from '../../components';
import {
  useGetUnsentInvitesQuery,
  useSendUnsentInvitesMutation,
} from '../../services/api';

/** For HR. Draws nothing once every imported person has been sent a code. */
export function UnsentInvitesNotice() {
  const {t} = useTranslation('people');
  const count = useGetUnsentInvitesQuery().data?.count ?? 0;
  const [sendUnsentInvites] = useSendUnsentInvitesMutation();
  const sheet = useSheet();

  return (
    <>
      {count > 0 ? (
        <InlineAlert
          tone="info"
          icon="mail"
          message={t('unsent.notice', {count})}
          action={{
            label: t('unsent.action', {count}),
            onlineOnly: true,
            onPress: () => sheet.open({count}),
          }}
        />
      ) : null}
      <ConfirmationSheet
        {...sheet.props}
        title={t('unsent.title', {count: sheet.payload?.count ?? count})}
        message={t('unsent.message')}
        confirmLabel={t('common:actions.send')}
        destructive={false}
        onConfirm={() => sendUnsentInvites({}).unwrap()}
        successMessage={result => t('unsent.sent', {count: result.count})}
      />
    </>
  );
}
