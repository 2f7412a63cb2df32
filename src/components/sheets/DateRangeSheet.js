import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {countDaysBetween} from '../../utils/calendarDates';
import {getPresetRange} from '../../utils/dateRanges';
import {Columns} from '../Columns';
import {DateField} from '../form/DateField';
import {Form} from '../form/Form';
import {SubmitButton} from '../form/SubmitButton';
import {useSubmitForm} from '../form/useSubmitForm';
import {Stack} from '../Stack';
import {useFormatters} from '../useFormatters';
import {BottomSheet} from './BottomSheet';
import {OptionRow} from './OptionRow';

const DEFAULT_PRESETS = [
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'thisYear',
];

function CustomRangeForm({value, maxDayCount, onChange}) {
  const {t} = useTranslation();
  const {today} = useFormatters();
  const form = useSubmitForm({
    defaultValues: {from: value?.from ?? today, to: value?.to ?? today},
    onSubmit: onChange,
  });

  function validateEnd(to, {from}) {
    if (to < from) {
      return t('common:dateRange.endBeforeStart');
    }
    const isTooLong = countDaysBetween(from, to) >= maxDayCount;
    return !isTooLong || t('common:dateRange.tooLong', {max: maxDayCount});
  }

  return (
    <Form form={form}>
      <Stack gap="md">
        <Columns>
          <DateField
            name="from"
            label={t('common:dateRange.from')}
            rules={{deps: ['to']}}
          />
          <DateField
            name="to"
            label={t('common:dateRange.to')}
            rules={{validate: validateEnd}}
          />
        </Columns>
        <SubmitButton label={t('common:dateRange.apply')} variant="secondary" />
      </Stack>
    </Form>
  );
}

/** `value` is `{from, to, preset?}`, or null when the row `allLabel` is chosen. */
export function DateRangeSheet({
  value,
  onChange,
  presets = DEFAULT_PRESETS,
  allLabel,
  maxDayCount = Infinity,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const {today, formatDateRange} = useFormatters();

  function selectRange(range) {
    sheetProps.onClose();
    onChange(range);
  }

  return (
    <BottomSheet
      title={t('common:dateRange.title')}
      {...sheetProps}
      padded={false}>
      {allLabel ? (
        <OptionRow
          label={allLabel}
          isSelected={!value}
          onPress={() => selectRange(null)}
        />
      ) : null}
      {presets.map(preset => {
        const range = getPresetRange(preset, today);
        return (
          <OptionRow
            key={preset}
            label={t(`common:dateRange.presets.${preset}`)}
            description={formatDateRange(range.from, range.to, 'short')}
            isSelected={value?.preset === preset}
            onPress={() => selectRange(range)}
          />
        );
      })}
      <View style={styles.customRange}>
        <CustomRangeForm
          value={value}
          maxDayCount={maxDayCount}
          onChange={selectRange}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  customRange: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
