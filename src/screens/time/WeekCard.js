import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  PeriodSelector,
  SimpleBars,
  Stack,
  Text,
  useFormatters,
  useIsNarrow,
} from '../../components';
import {getWeekEnd} from '../../utils/calendarDates';
import {joinDetails} from '../../utils/joinDetails';

function describeAbsence({holidayName, leaveDays}, t, isNarrow) {
  if (holidayName) {
    return {
      tone: 'info',
      label: isNarrow ? t('week.holidayShort') : t('week.holiday'),
      name: holidayName,
    };
  }
  if (leaveDays > 0) {
    return {
      tone: 'purple',
      label: t('week.leave'),
      name: leaveDays < 1 ? t('week.halfDayLeave') : t('week.leave'),
    };
  }
  return undefined;
}

/** A week's daily bars, with leave and holidays. With `onPrevious` and `onNext` it also changes the week. */
export function WeekCard({week, onPrevious, onNext}) {
  const {t} = useTranslation('time');
  const {formatDate, formatDateRange, formatDuration, today} = useFormatters();
  const isNarrow = useIsNarrow();

  function buildBar(day) {
    const absence = describeAbsence(day, t, isNarrow);
    const duration = formatDuration(day.minutes);
    const isEmptyWorkday = day.expectedMinutes > 0 && day.minutes === 0;
    return {
      key: day.date,
      label: formatDate(day.date, 'weekdayAbbreviated'),
      value: day.minutes,
      valueLabel: day.minutes > 0 ? duration : absence?.label,
      tone: absence?.tone ?? (isEmptyWorkday ? 'neutral' : undefined),
      accessibilityLabel: joinDetails(
        formatDate(day.date, 'weekdayLong'),
        duration,
        absence?.name,
      ),
    };
  }

  const title = formatDateRange(
    week.weekStart,
    getWeekEnd(week.weekStart),
    isNarrow ? 'short' : 'long',
  );
  const total = formatDuration(week.totalMinutes);
  const subtitle = week.expectedMinutes
    ? t('week.progress', {
        total,
        expected: formatDuration(week.expectedMinutes),
      })
    : t('week.total', {total});
  // A bar's own label has no room for a holiday's name or for half a day.
  const absenceNotes = week.days
    .filter(day => day.holidayName || day.leaveDays === 0.5)
    .map(
      day =>
        `${formatDate(day.date, 'weekdayAbbreviated')}: ${describeAbsence(day, t).name}`,
    );

  return (
    <Card>
      <Stack gap="sm">
        {onPrevious ? (
          <PeriodSelector
            title={title}
            subtitle={week.isPartial ? undefined : subtitle}
            previousLabel={t('week.previous')}
            nextLabel={t('week.next')}
            onPrevious={onPrevious}
            onNext={onNext}
          />
        ) : (
          <View accessible>
            <Text variant="title" align="center">
              {title}
            </Text>
            <Text variant="secondary" align="center">
              {subtitle}
            </Text>
          </View>
        )}
        <SimpleBars
          bars={week.days.map(buildBar)}
          maxValue={Math.max(...week.days.map(day => day.expectedMinutes ?? 0))}
          selectedKey={today}
        />
        {absenceNotes.length > 0 ? (
          <Text variant="caption" align="center">
            {joinDetails(...absenceNotes)}
          </Text>
        ) : null}
      </Stack>
    </Card>
  );
}
