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

const {maxItems, items: criterionLimits} =
  schemaLimits.ReviewCycleInput.criteria;

function moveItem(items, fromIndex, toIndex) {
  const moved = items.filter((_, index) => index !== fromIndex);
  moved.splice(toIndex, 0, items[fromIndex]);
  return moved;
}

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
  const sheet = useSheet();
  const editedIndex = sheet.payload?.index ?? criteria.length;

  function findDuplicateError(text) {
    const isDuplicate = criteria.some(
      (criterion, index) =>
        index !== editedIndex &&
        criterion.toLowerCase() === text.trim().toLowerCase(),
    );
    return isDuplicate ? t('criteria.duplicate') : undefined;
  }

  function saveCriterion({criterion}) {
    const changed = [...criteria];
    changed[editedIndex] = criterion.trim();
    onChange(changed);
  }

  return (
    <FieldFrame {...frameProps}>
      <Stack gap="sm">
        {criteria.length > 0 ? (
          <ReorderableList
            items={criteria}
            getKey={criterion => criterion}
            getTitle={criterion => criterion}
            onPressItem={index => sheet.open({index})}
            onMove={(fromIndex, toIndex) =>
              onChange(moveItem(criteria, fromIndex, toIndex))
            }
            onRemove={removedIndex =>
              onChange(criteria.filter((_, index) => index !== removedIndex))
            }
          />
        ) : null}
        <Button
          variant="secondary"
          icon="plus"
          label={t('criteria.add')}
          disabled={criteria.length >= maxItems}
          disabledReason={t('criteria.limit', {max: maxItems})}
          onPress={() => sheet.open({index: criteria.length})}
        />
      </Stack>
      <FormSheet
        {...sheet.props}
        title={t('criteria.criterion')}
        submitLabel={t('common:actions.done')}
        onlineOnly={false}
        defaultValues={{criterion: criteria[editedIndex] ?? ''}}
        limits={{criterion: criterionLimits}}
        onSubmit={saveCriterion}>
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
