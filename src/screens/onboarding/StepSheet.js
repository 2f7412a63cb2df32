import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  DecimalField,
  FormSheet,
  PickerField,
  TextField,
} from '../../components';
import {enumValues, schemaLimits} from '../../services/api';
import {joinDueOffset, splitDueOffset, TIMINGS} from './dueOffset';

const NEW_STEP = {title: '', ownerRole: 'employee', dueOffsetDays: 0};

function StepFields() {
  const {t} = useTranslation('onboarding');
  const [ownerRole, timing] = useWatch({name: ['ownerRole', 'timing']});

  return (
    <>
      <TextField name="title" label={t('stepForm.title')} />
      <PickerField
        name="ownerRole"
        label={t('stepForm.owner')}
        hint={ownerRole === 'manager' ? t('stepForm.managerHint') : undefined}
        options={enumValues.StepOwnerRole.map(value => ({
          value,
          label: t(`owners.${value}`),
        }))}
      />
      <PickerField
        name="timing"
        label={t('stepForm.due')}
        options={TIMINGS.map(value => ({
          value,
          label: t(`stepForm.timings.${value}`),
        }))}
      />
      {timing === 'on' ? null : (
        <DecimalField
          name="dayCount"
          label={t('stepForm.dayCount')}
          maxDecimals={0}
          max={schemaLimits.OnboardingStep.dueOffsetDays.maximum}
          positive
          asNumber
          required
        />
      )}
    </>
  );
}

/** Edits `step` of the template form, or a new step when it is undefined. It sends no request. */
export function StepSheet({step, onSave, ...sheetProps}) {
  const {t} = useTranslation('onboarding');
  const {title, ownerRole, dueOffsetDays} = step ?? NEW_STEP;
  const {timing, dayCount} = splitDueOffset(dueOffsetDays);

  return (
    <FormSheet
      {...sheetProps}
      title={step ? t('stepForm.editTitle') : t('stepForm.newTitle')}
      submitLabel={t('stepForm.submit')}
      onlineOnly={false}
      limits={schemaLimits.OnboardingStep}
      defaultValues={{title, ownerRole, timing, dayCount: dayCount || null}}
      onSubmit={values =>
        onSave({
          title: values.title.trim(),
          ownerRole: values.ownerRole,
          dueOffsetDays: joinDueOffset(values),
        })
      }>
      <StepFields />
    </FormSheet>
  );
}
