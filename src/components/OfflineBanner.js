import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useConnectivity} from '../store';
import {createStyles, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {useFormatters} from './useFormatters';

function OfflineText({timestamp}) {
  const {t} = useTranslation();
  const {today, getLocalDate, formatTime, formatDateTime} = useFormatters();
  if (!timestamp) {
    return t('common:offline.banner');
  }
  const instant = new Date(timestamp).toISOString();
  const time =
    getLocalDate(instant) === today
      ? formatTime(instant)
      : formatDateTime(instant);
  return t('common:offline.bannerWithTime', {time});
}

/** `fetchedAt` is when the screen's own data arrived, in milliseconds; the default is the last response. */
export function OfflineBanner({fetchedAt}) {
  const styles = useStyles();
  const {isOffline, lastUpdatedAt} = useConnectivity();
  if (!isOffline) {
    return null;
  }
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off" size={15} />
      <Text variant="secondaryStrong" style={styles.text}>
        <OfflineText timestamp={fetchedAt ?? lastUpdatedAt} />
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    backgroundColor: colors.fill,
  },
  text: {flexShrink: 1},
}));
