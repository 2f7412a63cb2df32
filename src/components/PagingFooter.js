import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {spacing, useTheme} from '../theme';
import {isConnectionError} from '../utils/errors';
import {ErrorAlert} from './ErrorAlert';

/** The end of a list with rows: a spinner for the next page, or the reason why rows are missing. */
export function PagingFooter({query}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {error, hasMore, isLoadingMore} = query;

  if (isLoadingMore) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common:states.loading')}
        color={colors.textTertiary}
        style={styles.footer}
      />
    );
  }
  // The offline banner already explains a complete list that could not be refreshed.
  if (!error || (isConnectionError(error) && !hasMore)) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <ErrorAlert
        error={error}
        action={{label: t('common:actions.retry'), onPress: query.refetch}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.lg},
});
