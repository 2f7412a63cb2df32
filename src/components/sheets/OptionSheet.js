import {useState} from 'react';

import {BottomSheet} from './BottomSheet';
import {ChooserSheet} from './ChooserSheet';
import {OptionRow} from './OptionRow';
import {matchesSearch} from './useChooserQuery';

function SearchableOptionSheet({options, value, onSelect, ...sheetProps}) {
  const [search, setSearch] = useState('');
  const items = options
    .filter(({label, description = ''}) =>
      matchesSearch(`${label} ${description}`, search),
    )
    .map(option => ({...option, id: option.value}));
  return (
    <ChooserSheet
      {...sheetProps}
      query={{data: {items}}}
      search={search}
      onSearchChange={setSearch}
      selectedId={value}
      getLabel={option => option.label}
      getDescription={option => option.description}
      onSelect={option => onSelect(option.value)}
    />
  );
}

/** A single choice among `options`, each `{value, label, description?, icon?, iconColor?}`. */
export function OptionSheet({searchable, ...props}) {
  if (searchable) {
    return <SearchableOptionSheet {...props} />;
  }
  const {options, value, onSelect, ...sheetProps} = props;

  function selectOption(option) {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <BottomSheet {...sheetProps} padded={false}>
      {options.map(option => (
        <OptionRow
          key={String(option.value)}
          label={option.label}
          description={option.description}
          icon={option.icon}
          iconColor={option.iconColor}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </BottomSheet>
  );
}
