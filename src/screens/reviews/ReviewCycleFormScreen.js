import {useTranslation} from 'react-i18next';

import {
  Columns,
  DateField,
  FormLayout,
  hasUsableData,
  ScreenFallback,
  Stack,
  TextField,
  useEditForm,
  useFormatters,
  useIdempotentCreate,
  useIsNarrow,
} from '../../components';
import {
  schemaLimits,
  useCreateReviewCycleMutation,
  useGetReviewCycleQuery,
  useUpdateReviewCycleMutation,
} from '../../services/api';
import {addCalendarDays} from '../../utils/calendarDates';
import {CriteriaField} from './CriteriaField';

const SUGGESTED_CRITERIA = ['quality', 'collaboration', 'ownership'];
const SUGGESTED_PERIOD_DAYS = 182;

function CycleForm({cycle, navigation}) {
  const {t} = useTranslation('reviews');
  const {today} = useFormatters();
  // Half of a narrow screen is too little for a date with its year.
  const PeriodLayout = useIsNarrow() ? Stack : Columns;
  const [createCycle] = useCreateReviewCycleMutation();
  const [updateCycle] = useUpdateReviewCycleMutation();
  const createCycleOnce = useIdempotentCreate(createCycle, updateCycle);
  const form = useEditForm({
    record: cycle,
    toValues: record => ({
      name: record?.name ?? '',
      periodStart:
        record?.periodStart ?? addCalendarDays(today, -SUGGESTED_PERIOD_DAYS),
      periodEnd: record?.periodEnd ?? today,
      criteria:
        record?.criteria ??
        SUGGESTED_CRITERIA.map(key => t(`criteria.suggested.${key}`)),
    }),
    limits: schemaLimits.ReviewCycleInput,
    onSubmit: body =>
      cycle
        ? updateCycle({id: cycle.id, body}).unwrap()
        : createCycleOnce(body),
    successMessage: t('cycleForm.saved'),
    onSuccess: ({id}) =>
      cycle
        ? navigation.goBack()
        : navigation.replace('ReviewCycleDetail', {cycleId: id}),
  });
  const findPeriodError = (periodEnd, {periodStart}) =>
    periodEnd < periodStart ? t('errors.cycle_period_reversed') : undefined;

  return (
    <FormLayout
      form={form}
      title={cycle ? t('cycleForm.editTitle') : t('cycleForm.newTitle')}
      submitLabel={t('cycleForm.save')}>
      <TextField
        name="name"
        label={t('cycleForm.name')}
        placeholder={t('cycleForm.namePlaceholder')}
      />
      <PeriodLayout>
        <DateField
          name="periodStart"
          label={t('cycleForm.periodStart')}
          rules={{deps: ['periodEnd']}}
        />
        <DateField
          name="periodEnd"
          label={t('cycleForm.periodEnd')}
          rules={{validate: findPeriodError}}
        />
      </PeriodLayout>
      <CriteriaField
        name="criteria"
        label={t('criteria.title')}
        hint={t('criteria.hint')}
      />
    </FormLayout>
  );
}

export function ReviewCycleFormScreen({route, navigation}) {
  const {t} = useTranslation('reviews');
  const cycleId = route.params?.cycleId;
  const query = useGetReviewCycleQuery({id: cycleId}, {skip: !cycleId});

  if (cycleId && !hasUsableData(query)) {
    return (
      <ScreenFallback
        variant="form"
        title={t('cycleForm.editTitle')}
        query={query}
      />
    );
  }
  return <CycleForm cycle={query.data} navigation={navigation} />;
}
