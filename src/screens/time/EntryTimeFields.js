import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Columns,
  DateField,
  SwitchField,
  TimeField,
  useFormatters,
} from '../../components';
import {useOrganizationTime} from '../../store';
import {getErrorText} from '../../utils/errors';
import {buildInterval, canEndNextDay, findIntervalError} from './entryTimes';
import {countMinutes} from './entryRules';

const END_DEPENDENCY = {deps: ['endTime']};

/** The date and times of an entry. `storedEntry` is the one being edited, if any. */
export function EntryTimeFields({storedEntry}) {
  const {t} = useTranslation('time');
  const {formatDuration} = useFormatters();
  const clock = useOrganizationTime();
  const values = useWatch();
  const interval = buildInterval(values, storedEntry, clock);

  function validateTimerStart(_startTime, formValues) {
    const {start} = buildInterval(formValues, storedEntry, clock);
    return (
      start === storedEntry.start ||
      Date.parse(start) <= Date.now() ||
      t('form.startInFuture')
    );
  }

  function validateEnd(_endTime, formValues) {
    const code = findIntervalError(
      buildInterval(formValues, storedEntry, clock),
    );
    return code === null || getErrorText({code});
  }

  if (interval.end === null) {
    return (
      <Columns>
        <DateField
          name="date"
          label={t('form.date')}
          required
          maximumDate={clock.today}
          rules={{deps: ['startTime']}}
        />
        <TimeField
          name="startTime"
          label={t('form.start')}
          required
          rules={{validate: validateTimerStart}}
        />
      </Columns>
    );
  }
  const durationHint =
    findIntervalError(interval) === null
      ? t('form.duration', {duration: formatDuration(countMinutes(interval))})
      : undefined;
  return (
    <>
      <DateField
        name="date"
        label={t('form.date')}
        required
        rules={END_DEPENDENCY}
      />
      <Columns>
        <TimeField
          name="startTime"
          label={t('form.start')}
          required
          rules={END_DEPENDENCY}
        />
        <TimeField
          name="endTime"
          label={t('form.end')}
          required
          hint={durationHint}
          rules={{validate: validateEnd}}
        />
      </Columns>
      {canEndNextDay(values) ? (
        <SwitchField
          name="endsNextDay"
          label={t('form.endsNextDay')}
          hint={t('form.endsNextDayHint')}
          rules={END_DEPENDENCY}
        />
      ) : null}
    </>
  );
}
