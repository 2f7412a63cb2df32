import {useTranslation} from 'react-i18next';

import {useServices} from '../../services/device/ServicesContext';
import {useTheme} from '../../theme';
import {PlatformPickerSheet} from './PlatformPickerSheet';

/** `value` is 'YYYY-MM-DD' in the mode 'date', and 'HH:mm' in the mode 'time'. */
export function DateTimePickerSheet({
  mode = 'date',
  label,
  value,
  minimum,
  maximum,
  ...sheetProps
}) {
  const {i18n} = useTranslation();
  const {colors, isDark} = useTheme();
  const {dateTimePicker} = useServices();
  return (
    <PlatformPickerSheet
      {...sheetProps}
      adapter={dateTimePicker}
      initialValue={value}
      pickerProps={{
        mode,
        label,
        minimum,
        maximum,
        language: i18n.resolvedLanguage,
        colorScheme: isDark ? 'dark' : 'light',
        accentColor: colors.accent,
      }}
    />
  );
}
