import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Icon,
  IconButton,
  Row,
  Text,
  useAction,
  useAnnouncement,
} from '../../components';
import {useConnectivity, useReviewDraft} from '../../store';
import {spacing} from '../../theme';

const APPEARANCES = {
  untouched: {icon: 'cloud', color: 'textSecondary'},
  saved: {icon: 'check', color: 'success'},
  saving: {icon: 'upload-cloud', color: 'textSecondary'},
  offline: {icon: 'cloud-off', color: 'warning'},
  failed: {icon: 'alert-circle', color: 'danger'},
};

function getSaveState({draft, isOffline, isStarted}) {
  if (!draft) {
    return isStarted ? 'saved' : 'untouched';
  }
  if (isOffline) {
    return 'offline';
  }
  return draft.error ? 'failed' : 'saving';
}

/** Stays one row, because it sits above the keyboard while the user types. A failed retry gives its cause in a toast. */
export function SaveStatus({reviewId, isStarted}) {
  const {t} = useTranslation('reviews');
  const {isOffline} = useConnectivity();
  const {draft, saveDraft} = useReviewDraft(reviewId);
  const [retrySave, isRetrying] = useAction(saveDraft);
  const state = getSaveState({draft, isOffline, isStarted});
  const {icon, color} = APPEARANCES[state];
  const message = t(`saveState.${state}`);
  useAnnouncement(state === 'failed' && message);

  return (
    <Row justify="center">
      <Icon name={icon} size={15} color={color} />
      <Text variant="secondary" color={color} style={styles.text}>
        {message}
      </Text>
      {state === 'failed' ? (
        <View style={styles.retryButton}>
          <IconButton
            icon="refresh-cw"
            size={18}
            color="accent"
            label={t('common:actions.retry')}
            disabled={isRetrying}
            onPress={retrySave}
          />
        </View>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  // The touch area extends into the gaps above and below the row.
  retryButton: {marginVertical: -spacing.sm},
});
