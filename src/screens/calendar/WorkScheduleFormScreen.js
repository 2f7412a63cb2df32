import {useTranslation} from 'react-i18next';

import {
  DateField,
  DecimalField,
  FormLayout,
  ScreenFallback,
  useSubmitForm,
} from '../../components';
import {schemaLimits, useSetWorkScheduleMutation} from '../../services/api';
import {useToday} from '../../store';
import {MemberHeading} from './MemberHeading';
import {findScheduleOn} from './schedules';
import {useSchedulesQuery} from './useSchedulesQuery';
import {WeekdaysField} from './WeekdaysField';

function WorkScheduleForm({schedules, memberId, onSaved}) {
  const {t} = useTranslation('calendar');
  const today = useToday();
  const [setWorkSchedule] = useSetWorkScheduleMutation();
  const {weekdays, hoursPerDay} = findScheduleOn(schedules, today);
  const form = useSubmitForm({
    defaultValues: {effectiveFrom: today, hoursPerDay, weekdays},
    limits: schemaLimits.WorkScheduleInput,
    onSubmit: values => setWorkSchedule({body: {...values, memberId}}).unwrap(),
    successMessage: t('schedule.saved'),
    onSuccess: onSaved,
  });

  return (
    <FormLayout
      form={form}
      title={t('schedule.change')}
      submitLabel={t('common:actions.save')}>
      <MemberHeading memberId={memberId} />
      <DateField
        name="effectiveFrom"
        label={t('schedule.effectiveFrom')}
        hint={t('recalculationHint')}
        required
      />
      <DecimalField
        name="hoursPerDay"
        label={t('schedule.hoursPerDay')}
        asNumber
        required
      />
      <WeekdaysField name="weekdays" label={t('schedule.weekdays')} />
    </FormLayout>
  );
}

/** Adds a schedule for `memberId` or for the organization, starting from the one in force. */
export function WorkScheduleFormScreen({navigation, route}) {
  const {t} = useTranslation('calendar');
  const memberId = route.params?.memberId;
  const query = useSchedulesQuery(memberId);

  if (!query.data) {
    return (
      <ScreenFallback
        variant="form"
        title={t('schedule.change')}
        query={query}
      />
    );
  }
  return (
    <WorkScheduleForm
      schedules={query.data.schedules}
      memberId={memberId}
      onSaved={() => navigation.goBack()}
    />
  );
}
