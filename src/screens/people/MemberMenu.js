import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ActionMenuSheet, ConfirmationSheet, useSheet} from '../../components';
import {
  useReactivateMemberMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
} from '../../services/api';
import {DeactivationSheet} from './DeactivationSheet';

/** The changes of status that apply to `member`, each with its confirmation. */
export function MemberMenu({member, ...sheetProps}) {
  const {t} = useTranslation('people');
  const navigation = useNavigation();
  const resendSheet = useSheet();
  const revocationSheet = useSheet();
  const deactivationSheet = useSheet();
  const reactivationSheet = useSheet();
  const [resendInvite] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const [reactivateMember] = useReactivateMemberMutation();
  const {id, status, displayName: name} = member;
  const actions = [
    member.inviteCode && {
      icon: 'send',
      label: t('resend.action'),
      onPress: resendSheet.open,
    },
    status === 'invited' && {
      icon: 'x-circle',
      label: t('revocation.action'),
      destructive: true,
      onPress: revocationSheet.open,
    },
    status === 'deactivated'
      ? {
          icon: 'user-check',
          label: t('reactivation.action'),
          onPress: reactivationSheet.open,
        }
      : {
          icon: 'user-x',
          label: t('deactivation.action'),
          destructive: true,
          onPress: deactivationSheet.open,
        },
  ];

  return (
    <>
      <ActionMenuSheet
        {...sheetProps}
        title={name}
        actions={actions
          .filter(Boolean)
          .map(action => ({...action, onlineOnly: true}))}
      />
      <ConfirmationSheet
        {...resendSheet.props}
        title={t('resend.title', {name})}
        message={t('resend.message')}
        confirmLabel={t('resend.action')}
        destructive={false}
        successMessage={t('resend.done')}
        onConfirm={() => resendInvite({id}).unwrap()}
      />
      <ConfirmationSheet
        {...revocationSheet.props}
        title={t('revocation.title', {name})}
        message={t('revocation.message')}
        confirmLabel={t('revocation.action')}
        successMessage={t('revocation.done')}
        onConfirm={() => revokeInvite({id}).unwrap()}
        onSuccess={() => navigation.goBack()}
      />
      <DeactivationSheet {...deactivationSheet.props} member={member} />
      <ConfirmationSheet
        {...reactivationSheet.props}
        title={t('reactivation.title', {name})}
        message={
          member.userId
            ? t('reactivation.message')
            : t('reactivation.neverJoinedMessage')
        }
        confirmLabel={t('reactivation.action')}
        destructive={false}
        successMessage={t('reactivation.done', {name})}
        onConfirm={() => reactivateMember({id}).unwrap()}
      />
    </>
  );
}
