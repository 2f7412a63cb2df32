import {OptionSheet} from '../sheets/OptionSheet';
import {ChooserField} from './ChooserField';

/** A choice among `options`, each `{value, label, description?}`, made in an option sheet. */
export function SelectField({options, searchable, ...fieldProps}) {
  const findLabel = value =>
    options.find(option => option.value === value)?.label;
  return (
    <ChooserField
      placeholder={findLabel(null)}
      {...fieldProps}
      getLabel={findLabel}
      renderSheet={({onChange, ...sheetProps}) => (
        <OptionSheet
          {...sheetProps}
          title={fieldProps.label}
          options={options}
          searchable={searchable}
          onSelect={onChange}
        />
      )}
    />
  );
}
