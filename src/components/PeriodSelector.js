import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';

/** An arrow whose handler is missing is disabled. */
export function PeriodSelector({
  title,
  subtitle,
  onPrevious,
  onNext,
  previousLabel,
  nextLabel,
}) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        size={20}
        label={previousLabel ?? t('common:labels.previousPeriod')}
        onPress={onPrevious}
        disabled={!onPrevious}
      />
      <View accessible aria-live="polite" style={styles.titles}>
        <Text variant="title" align="center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" align="center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="chevron-right"
        size={20}
        label={nextLabel ?? t('common:labels.nextPeriod')}
        onPress={onNext}
        disabled={!onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -10},
  titles: {flex: 1},
});
