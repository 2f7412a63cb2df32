import {View} from 'react-native';

import {createStyles, radii, spacing, useTheme} from '../../theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_SCALE = 1.15;

function Bar({bar, maxValue, isSelected, onSelect}) {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const Container = onSelect ? Touchable : View;
  const containerProps = onSelect
    ? {feedback: 'opacity', onPress: () => onSelect(bar.key)}
    : {accessible: true, role: 'img'};
  const valueHeight = Math.max(
    MIN_BAR_HEIGHT,
    (bar.value / maxValue) * MAX_BAR_HEIGHT,
  );
  const showsValue = bar.value > 0 || !bar.tone;

  return (
    <Container
      {...containerProps}
      aria-label={
        bar.accessibilityLabel ?? `${bar.label} ${bar.valueLabel ?? bar.value}`
      }
      style={styles.column}>
      <View style={styles.plot}>
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.valueLabel}>
          {bar.valueLabel ?? ' '}
        </Text>
        <View
          style={[
            styles.bar,
            bar.tone && {
              height: MAX_BAR_HEIGHT,
              backgroundColor: tones[bar.tone].tint,
            },
          ]}>
          {showsValue ? (
            <View
              style={[
                styles.fill,
                {
                  height: valueHeight,
                  backgroundColor: bar.value > 0 ? colors.chart : colors.border,
                },
              ]}
            />
          ) : null}
        </View>
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accent' : undefined}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {bar.label}
      </Text>
    </Container>
  );
}

/** A few labelled bars. A bar with a `tone` gets a tinted full-height backdrop, as for a day of leave. */
export function SimpleBars({bars, maxValue = 0, selectedKey, onSelect}) {
  const styles = useStyles();
  const scaleMaximum = Math.max(maxValue, ...bars.map(bar => bar.value)) || 1;
  return (
    <View style={styles.row}>
      {bars.map(bar => (
        <Bar
          key={bar.key}
          bar={bar}
          maxValue={scaleMaximum}
          isSelected={bar.key === selectedKey}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: {flexDirection: 'row', marginHorizontal: -spacing.xs},
  column: {flex: 1, alignItems: 'center', gap: 6},
  plot: {
    flexGrow: 1,
    alignSelf: 'stretch',
    minHeight: MAX_BAR_HEIGHT + 24,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  // A word such as "Feiertag" may be wider than its column.
  valueLabel: {width: 60, maxWidth: 60, textAlign: 'center'},
  bar: {
    width: '68%',
    justifyContent: 'flex-end',
    borderRadius: radii.badge - 1,
  },
  fill: {borderRadius: radii.badge - 1},
}));
