import {FilterChip} from './FilterChip';
import {OptionSheet} from './sheets/OptionSheet';
import {useSheet} from './sheets/useSheet';

/** A filter chip with its sheet. `allLabel` adds a first choice whose value is null. */
export function OptionChip({
  title,
  options,
  value = null,
  onChange,
  allLabel,
  searchable,
}) {
  const sheet = useSheet();
  const choices = allLabel
    ? [{value: null, label: allLabel}, ...options]
    : options;
  const label = choices.find(choice => choice.value === value)?.label ?? title;
  return (
    <>
      <FilterChip label={label} active={value !== null} onPress={sheet.open} />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={choices}
        value={value}
        onSelect={onChange}
        searchable={searchable}
      />
    </>
  );
}
