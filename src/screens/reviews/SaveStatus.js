import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Icon, InlineAlert, Row, Text, useAction} from '../../components';
import {useConnectivity, useReviewDraft} from '../../store';
import {getErrorText} from '../../utils/errors';

const APPEARANCES = {
  untouched: {icon: 'cloud', color: 'textSecondary'},
  saved: {icon: 'check', color: 'success'},
  saving: {icon: 'upload-cloud', color: 'textSecondary'},
  offline: {icon: 'cloud-off', color: 'warning'},
};

function getSaveState({isUnsent, isOffline, isStarted}) {
  if (isUnsent) {
    return isOffline ? 'offline' : 'saving';
  }
  return isStarted ? 'saved' : 'untouched';
}

export function SaveStatus({reviewId, isStarted}) {
  const {t} = useTranslation('reviews');
  const {isOffline} = useConnectivity();
  const {draft, saveDraft} = useReviewDraft(reviewId);
  // The draft records a failure, which the alert below shows.
  const [retrySave, isRetrying] = useAction(saveDraft, {onError: () => {}});

  if (draft?.error && !isOffline) {
    return (
      <InlineAlert
        title={t('saveState.failed')}
        message={getErrorText(draft.error)}
        action={{
          label: t('common:actions.retry'),
          disabled: isRetrying,
          onPress: retrySave,
        }}
      />
    );
  }
  const state = getSaveState({isUnsent: Boolean(draft), isOffline, isStarted});
  const {icon, color} = APPEARANCES[state];
  return (
    <Row justify="center">
      <Icon name={icon} size={15} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {t(`saveState.${state}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({text: {flexShrink: 1}});
