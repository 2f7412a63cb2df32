import {useTranslation} from 'react-i18next';

import {
  Button,
  FieldFrame,
  FormSheet,
  ReorderableList,
  Stack,
  TextField,
  useField,
  useSheet,
} from '../../components';
import {schemaLimits} from '../../services/api';
import {moveItem, removeItem, setItem} from '../../utils/listEdits';

const {maxItems, items: criterionLimits} =
  schemaLimits.ReviewCycleInput.criteria;

/** The value is the ordered list of a cycle's criteria. */
export function CriteriaField(fieldProps) {
  const {t} = useTranslation('reviews');
  const {
    value: criteria,
    onChange,
    frameProps,
  } = useField(fieldProps, value =>
    value.length === 0 ? t('criteria.required') : undefined,
  );
  const criterionSheet = useSheet();
  const editedIndex = criterionSheet.payload;

  function findDuplicateError(text) {
    const isDuplicate = criteria.some(
      (criterion, index) =>
        index !== editedIndex &&
        criterion.toLowerCase() === text.trim().toLowerCase(),
    );
    return isDuplicate ? t('criteria.duplicate') : undefined;
  }

  return (
    <FieldFrame {...frameProps} isGroup>
      <Stack gap="sm">
        <ReorderableList
          items={criteria}
          getKey={criterion => criterion}
          getTitle={criterion => criterion}
          onPressItem={criterionSheet.open}
          onMove={(fromIndex, toIndex) =>
            onChange(moveItem(criteria, fromIndex, toIndex))
          }
          onRemove={index => onChange(removeItem(criteria, index))}
        />
        <Button
          variant="secondary"
          icon="plus"
          label={t('criteria.add')}
          disabled={criteria.length >= maxItems}
          disabledReason={t('criteria.limit', {max: maxItems})}
          onPress={() => criterionSheet.open(criteria.length)}
        />
      </Stack>
      <FormSheet
        {...criterionSheet.props}
        title={t('criteria.criterion')}
        submitLabel={t('common:actions.done')}
        onlineOnly={false}
        defaultValues={{criterion: criteria[editedIndex] ?? ''}}
        limits={{criterion: criterionLimits}}
        onSubmit={({criterion}) =>
          onChange(setItem(criteria, editedIndex, criterion.trim()))
        }>
        <TextField
          name="criterion"
          label={t('criteria.label')}
          rules={{validate: findDuplicateError}}
          required
          autoFocus
        />
      </FormSheet>
    </FieldFrame>
  );
}
