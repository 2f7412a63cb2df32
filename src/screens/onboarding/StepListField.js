import {useTranslation} from 'react-i18next';

import {
  Button,
  InlineAlert,
  ReorderableList,
  useField,
  useSheet,
} from '../../components';
import {schemaLimits} from '../../services/api';
import {joinDetails} from '../../utils/joinDetails';
import {splitDueOffset} from './dueOffset';
import {StepSheet} from './StepSheet';

const MAX_STEP_COUNT = schemaLimits.OnboardingTemplateInput.steps.maxItems;

/** The ordered steps of a template, as one form value. */
export function StepListField({name}) {
  const {t} = useTranslation('onboarding');
  const field = useField({name}, value =>
    value.length === 0 ? t('form.needsStep') : undefined,
  );
  const steps = field.value;
  // The payload is the index of the step to set. The index after the last step adds one.
  const stepSheet = useSheet();
  const removeStep = index => steps.filter((_, other) => other !== index);
  const insertStep = (list, index, step) => [
    ...list.slice(0, index),
    step,
    ...list.slice(index),
  ];

  function describeStep({ownerRole, dueOffsetDays}) {
    const {timing, dayCount} = splitDueOffset(dueOffsetDays);
    return joinDetails(
      t(`owners.${ownerRole}`),
      t(`offsets.${timing}`, {count: dayCount}),
    );
  }

  return (
    <>
      {steps.length > 0 ? (
        <ReorderableList
          title={t('form.steps')}
          items={steps}
          getKey={(_, index) => index}
          getTitle={step => step.title}
          getSubtitle={describeStep}
          onPressItem={stepSheet.open}
          onMove={(from, to) =>
            field.onChange(insertStep(removeStep(from), to, steps[from]))
          }
          onRemove={index => field.onChange(removeStep(index))}
        />
      ) : null}
      {field.frameProps.error ? (
        <InlineAlert message={field.frameProps.error} />
      ) : null}
      <Button
        variant="secondary"
        icon="plus"
        label={t('form.addStep')}
        onPress={() => stepSheet.open(steps.length)}
        disabled={steps.length >= MAX_STEP_COUNT}
        disabledReason={t('form.stepLimit', {max: MAX_STEP_COUNT})}
      />
      <StepSheet
        {...stepSheet.props}
        step={steps[stepSheet.payload]}
        onSave={step =>
          field.onChange(
            insertStep(removeStep(stepSheet.payload), stepSheet.payload, step),
          )
        }
      />
    </>
  );
}
