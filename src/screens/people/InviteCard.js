import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Button,
  Card,
  InlineAlert,
  showErrorToast,
  Stack,
  Text,
  useAction,
  useFormatters,
} from '../../components';
import {useResendInviteMutation} from '../../services/api';
import {useServices} from '../../services/device/ServicesContext';
import {useServerAddress, useSession} from '../../store';
import {getInviteState} from './memberRules';

function InviteCode({member}) {
  const {t} = useTranslation('people');
  const {formatDate, getLocalDate} = useFormatters();
  const {organization} = useSession();
  const {serverAddress} = useServerAddress();
  const {share} = useServices();
  const code = member.inviteCode;
  const expiryDate = formatDate(getLocalDate(member.inviteExpiresAt), 'long');
  const [shareCode] = useAction(
    () =>
      share.shareText({
        title: t('invite.shareTitle', {organization: organization.name}),
        message: t('invite.shareMessage', {
          organization: organization.name,
          code,
          date: expiryDate,
          serverAddress,
        }),
      }),
    {onError: () => showErrorToast(t('invite.shareFailed'))},
  );

  return (
    <Card tone="accent">
      <Stack gap="md">
        <Stack gap="xs">
          <Text variant="label" color="accent" align="center">
            {t('invite.code')}
          </Text>
          {/* The spaces make a screen reader spell the code. */}
          <View accessible role="group" aria-label={[...code].join(' ')}>
            <Text
              variant="figureLarge"
              align="center"
              selectable
              maxFontSizeMultiplier={1.3}
              testID="invite-code"
              style={styles.code}>
              {code}
            </Text>
          </View>
          <Text variant="secondary" align="center">
            {t('invite.validUntil', {date: expiryDate})}
          </Text>
        </Stack>
        <Button icon="share" label={t('invite.share')} onPress={shareCode} />
      </Stack>
    </Card>
  );
}

/** The code of an invited member, or the action that issues one when it is missing or expired. */
export function InviteCard({member}) {
  const {t} = useTranslation('people');
  const [resendInvite] = useResendInviteMutation();
  const [sendCode, isSending] = useAction(
    () => resendInvite({id: member.id}).unwrap(),
    {
      successMessage: t('invite.created'),
    },
  );
  const state = getInviteState(member, Date.now());

  if (state === 'valid') {
    return <InviteCode member={member} />;
  }
  return (
    <InlineAlert
      tone={state === 'expired' ? 'warning' : 'info'}
      icon="mail"
      message={t(`invite.states.${state}.message`)}
      action={{
        label: t(`invite.states.${state}.action`),
        onlineOnly: true,
        disabled: isSending,
        onPress: sendCode,
      }}
    />
  );
}

const styles = StyleSheet.create({code: {letterSpacing: 4}});
