import {useTranslation} from 'react-i18next';

import {useServices} from '../../services/device/ServicesContext';
import {fonts, useTheme} from '../../theme';
import {ChooserField} from './ChooserField';
import {PlatformPickerSheet} from './PlatformPickerSheet';

/** A choice among a few `options` in the platform's picker: the iOS wheel or the Android dialog. */
export function PickerField({options, ...fieldProps}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {optionPicker} = useServices();
  const findLabel = value =>
    options.find(option => option.value === value)?.label;

  function renderSheet({value, ...sheetProps}) {
    // A picker always has a selection and reports only changes, so "no value" needs a row of its own.
    const hasSelection = findLabel(value) !== undefined;
    const shownOptions = hasSelection
      ? options
      : [{value: null, label: t('common:labels.choose')}, ...options];
    return (
      <PlatformPickerSheet
        {...sheetProps}
        adapter={optionPicker}
        initialValue={hasSelection ? value : null}
        pickerProps={{
          options: shownOptions,
          label: fieldProps.label,
          textColor: colors.text,
          fontFamily: fonts.regular,
        }}
      />
    );
  }

  return (
    <ChooserField
      {...fieldProps}
      getLabel={findLabel}
      renderSheet={renderSheet}
    />
  );
}
