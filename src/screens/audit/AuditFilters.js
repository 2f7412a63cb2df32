import {useTranslation} from 'react-i18next';

import {
  DateRangeChip,
  FilterBar,
  FilterChip,
  OptionChip,
  useSheet,
} from '../../components';
import {enumValues} from '../../services/api';
import {MemberChooser} from '../people/MemberChooser';

const DATE_PRESETS = [
  'thisWeek',
  'last30Days',
  'thisQuarter',
  'thisYear',
  'lastYear',
];

// People who left still appear in the log.
const includeEveryone = () => true;

function PersonChip({name, filters, onChange}) {
  const {t} = useTranslation('audit');
  const sheet = useSheet();
  const person = filters[name];
  return (
    <>
      <FilterChip
        label={
          person
            ? t(`filters.${name}.selected`, {name: person.displayName})
            : t(`filters.${name}.title`)
        }
        active={person !== null}
        onPress={sheet.open}
      />
      <MemberChooser
        {...sheet.props}
        title={t(`filters.${name}.title`)}
        noneLabel={t('common:words.everyone')}
        isEligible={includeEveryone}
        selectedId={person?.id}
        onSelect={selected => onChange({...filters, [name]: selected})}
      />
    </>
  );
}

/** `filters` is `{kind, member, actor, range}`, where each is null when unset. */
export function AuditFilters({filters, onChange}) {
  const {t} = useTranslation('audit');
  return (
    <FilterBar>
      <OptionChip
        title={t('filters.kind')}
        allLabel={t('filters.allKinds')}
        options={enumValues.AuditKind.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
        value={filters.kind}
        onChange={kind => onChange({...filters, kind})}
      />
      <PersonChip name="member" filters={filters} onChange={onChange} />
      <PersonChip name="actor" filters={filters} onChange={onChange} />
      <DateRangeChip
        allLabel={t('filters.allDates')}
        presets={DATE_PRESETS}
        value={filters.range}
        onChange={range => onChange({...filters, range})}
      />
    </FilterBar>
  );
}
