import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Text, Touchable, useFormatters} from '../../components';
import {createStyles, radii} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

const MAX_TEXT_SCALE = 1.2;
const MAX_SHOWN_COUNT = 99;

/** The number of people away. It is outlined, not filled, when any of that leave is pending. */
export function AbsenceMark({count, isPending = false}) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isPending && styles.pendingMark]}>
      <Text
        variant="tabLabel"
        color={isPending ? 'warning' : 'purple'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function HolidayMark() {
  return <Icon name="flag" size={12} color="info" />;
}

/** `day` is the AbsenceDay of `date`, or undefined while it loads. */
export function CalendarDay({date, day, isSelected, onPress}) {
  const {t} = useTranslation('planning');
  const styles = useStyles();
  const {formatDate, today} = useFormatters();
  const {awayCount = 0, pendingCount = 0, holidayName} = day ?? {};
  const isToday = date === today;

  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={joinDetails(
        formatDate(date, 'weekdayLong'),
        holidayName,
        awayCount > 0 && t('calendar.awayCount', {count: awayCount}),
        pendingCount > 0 && t('calendar.pendingCount', {count: pendingCount}),
      )}
      accessibilityState={{selected: isSelected}}
      style={[styles.day, isSelected && styles.selectedDay]}>
      <View style={[styles.number, isToday && styles.todayNumber]}>
        <Text
          variant="number"
          color={isToday ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {Number(date.slice(-2))}
        </Text>
      </View>
      <View style={styles.marks}>
        {holidayName ? <HolidayMark /> : null}
        {awayCount + pendingCount > 0 ? (
          <AbsenceMark
            count={awayCount + pendingCount}
            isPending={pendingCount > 0}
          />
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: 5,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selectedDay: {borderColor: colors.accent},
  number: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  todayNumber: {backgroundColor: colors.primary},
  marks: {minHeight: 16, flexDirection: 'row', alignItems: 'center', gap: 1},
  mark: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: tones.purple.tint,
    backgroundColor: tones.purple.tint,
  },
  pendingMark: {
    borderColor: tones.warning.color,
    backgroundColor: colors.surface,
  },
}));
