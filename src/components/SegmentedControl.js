import {ScrollView, View} from 'react-native';

import {createStyles, MIN_TOUCH_SIZE, radii, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

// The touch area is this much taller than the visible track, above and below.
const TOUCH_OVERHANG = 3;

function getSegmentRoleProps(groupRole, isSelected) {
  return groupRole === 'radiogroup'
    ? {role: 'radio', 'aria-checked': isSelected}
    : {role: 'tab', 'aria-selected': isSelected};
}

/**
 * Segments share the width by their labels' lengths, and scroll when the labels do not fit.
 * `role` is 'tablist' when they switch what is shown, and 'radiogroup' when they change a stored value.
 */
export function SegmentedControl({
  segments,
  value,
  onChange,
  role = 'tablist',
}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.track} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View role={role} style={styles.segments}>
          {segments.filter(Boolean).map(segment => {
            const isSelected = segment.value === value;
            return (
              <Touchable
                key={segment.value}
                {...getSegmentRoleProps(role, isSelected)}
                feedback="opacity"
                onPress={() => onChange(segment.value)}
                style={styles.segment}>
                <View
                  style={[styles.thumb, isSelected && styles.selectedThumb]}>
                  <Text
                    variant={isSelected ? 'label' : 'secondaryStrong'}
                    color={isSelected ? 'text' : 'textSecondary'}
                    maxFontSizeMultiplier={1.3}
                    numberOfLines={1}>
                    {segment.count
                      ? `${segment.label} ${segment.count}`
                      : segment.label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {marginVertical: -TOUCH_OVERHANG},
  track: {
    position: 'absolute',
    top: TOUCH_OVERHANG,
    bottom: TOUCH_OVERHANG,
    left: 0,
    right: 0,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  content: {flexGrow: 1},
  segments: {flexGrow: 1, flexDirection: 'row', paddingHorizontal: 2},
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: TOUCH_OVERHANG + 2,
  },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 2,
  },
  selectedThumb: {
    backgroundColor: colors.raised,
    boxShadow: `0 1px 2px ${colors.pressed}`,
  },
}));
