import {useTranslation} from 'react-i18next';

import {
  Button,
  FieldFrame,
  ReorderableList,
  Stack,
  useField,
  useSheet,
} from '../../components';
import {schemaLimits} from '../../services/api';
import {joinDetails} from '../../utils/joinDetails';
import {moveItem, removeItem, setItem} from '../../utils/listEdits';
import {splitDueOffset} from './dueOffset';
import {StepSheet} from './StepSheet';

const MAX_STEP_COUNT = schemaLimits.OnboardingTemplateInput.steps.maxItems;

/** The ordered steps of a template, as one form value. */
export function StepListField(fieldProps) {
  const {t} = useTranslation('onboarding');
  const {
    value: steps,
    onChange,
    frameProps,
  } = useField(fieldProps, value =>
    value.length === 0 ? t('form.needsStep') : undefined,
  );
  const stepSheet = useSheet();
  const openStepSheet = index => stepSheet.open({index, step: steps[index]});

  function describeStep({ownerRole, dueOffsetDays}) {
    const {timing, dayCount} = splitDueOffset(dueOffsetDays);
    return joinDetails(
      t(`owners.${ownerRole}`),
      t(`offsets.${timing}`, {count: dayCount}),
    );
  }

  return (
    <FieldFrame {...frameProps} isGroup>
      <Stack gap="sm">
        <ReorderableList
          items={steps}
          getKey={(_, index) => index}
          getTitle={step => step.title}
          getSubtitle={describeStep}
          onPressItem={openStepSheet}
          onMove={(fromIndex, toIndex) =>
            onChange(moveItem(steps, fromIndex, toIndex))
          }
          onRemove={index => onChange(removeItem(steps, index))}
        />
        <Button
          variant="secondary"
          icon="plus"
          label={t('form.addStep')}
          onPress={() => openStepSheet(steps.length)}
          disabled={steps.length >= MAX_STEP_COUNT}
          disabledReason={t('form.stepLimit', {max: MAX_STEP_COUNT})}
        />
      </Stack>
      <StepSheet
        {...stepSheet.props}
        step={stepSheet.payload?.step}
        onSave={step => onChange(setItem(steps, stepSheet.payload.index, step))}
      />
    </FieldFrame>
  );
}
