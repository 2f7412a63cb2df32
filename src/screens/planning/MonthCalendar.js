import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Card,
  PeriodSelector,
  Row,
  Text,
  useFormatters,
  useIsNarrow,
} from '../../components';
import {spacing} from '../../theme';
import {AbsenceMark, CalendarDay, HolidayMark} from './CalendarDay';
import {getMonthRange, listWeeks} from './monthGrid';

function Legend({days}) {
  const {t} = useTranslation('planning');
  const entries = [
    days.some(day => day.awayCount > 0) && {
      label: t('away'),
      mark: <AbsenceMark count={1} />,
    },
    days.some(day => day.pendingCount > 0) && {
      label: t('calendar.includesPending'),
      mark: <AbsenceMark count={1} isPending />,
    },
    days.some(day => day.holidayName) && {
      label: t('calendar.holiday'),
      mark: <HolidayMark />,
    },
  ].filter(Boolean);

  return entries.length > 0 ? (
    <View aria-hidden style={styles.legend}>
      {entries.map(({label, mark}) => (
        <Row key={label} gap="xs">
          {mark}
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </View>
  ) : null;
}

/** `month` is `{from, to}` and `days` its AbsenceDays. A tap on the selected date selects null. */
export function MonthCalendar({
  month,
  days,
  selectedDate,
  onSelectDate,
  onChangeMonth,
}) {
  const {t} = useTranslation('planning');
  const {formatDateTitle} = useFormatters();
  const isNarrow = useIsNarrow();
  const weeks = listWeeks(month);

  const renderDate = date =>
    date < month.from || date > month.to ? (
      <View key={date} style={styles.blankDay} />
    ) : (
      <CalendarDay
        key={date}
        date={date}
        day={days.find(day => day.date === date)}
        isSelected={date === selectedDate}
        onPress={() => onSelectDate(date === selectedDate ? null : date)}
      />
    );

  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <View style={styles.selector}>
        <PeriodSelector
          title={formatDateTitle(month.from, 'monthYear')}
          previousLabel={t('calendar.previousMonth')}
          nextLabel={t('calendar.nextMonth')}
          onPrevious={() => onChangeMonth(getMonthRange(month.from, -1))}
          onNext={() => onChangeMonth(getMonthRange(month.from, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(date => (
          <Text
            key={date}
            variant="caption"
            align="center"
            style={styles.weekday}>
            {formatDateTitle(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map(dates => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDate)}
        </View>
      ))}
      <Legend days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.xs},
  // Seven touch targets of 44 points need 308 of a small phone's 320, so the card spans the screen.
  narrowCard: {
    marginHorizontal: -spacing.lg,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  selector: {paddingHorizontal: spacing.md},
  week: {flexDirection: 'row'},
  weekday: {flex: 1, paddingBottom: spacing.xs},
  // The padding equals a day's border, so that both get the same width.
  blankDay: {flex: 1, padding: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    padding: spacing.sm,
  },
});
