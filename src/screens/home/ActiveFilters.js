import {FilterBar, FilterChip, useDateRangeLabel} from '../../components';

export function ActiveFilters({filters, onPress}) {
  const getRangeLabel = useDateRangeLabel();
  if (filters.activeCount === 0) {
    return null;
  }
  const labelsByFilter = {
    project: filters.project?.name,
    member: filters.member?.name,
    range: filters.range && getRangeLabel(filters.range),
  };
  return (
    <FilterBar>
      {Object.entries(labelsByFilter)
        .filter(([, label]) => label)
        .map(([name, label]) => (
          <FilterChip
            key={name}
            label={label}
            onPress={onPress}
            onClear={() => filters.update({[name]: null})}
          />
        ))}
    </FilterBar>
  );
}
