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

function MemberChip({filterName, filters, onChange}) {
  const {t} = useTranslation('audit');
  const sheet = useSheet();
  const member = filters[filterName];
  return (
    <>
      <FilterChip
        label={
          member
            ? t(`filters.${filterName}.selected`, {name: member.displayName})
            : t(`filters.${filterName}.title`)
        }
        active={member !== null}
        onPress={sheet.open}
      />
      <MemberChooser
        {...sheet.props}
        title={t(`filters.${filterName}.title`)}
        noneLabel={t('common:words.everyone')}
        isEligible={includeEveryone}
        selectedId={member?.id}
        onSelect={selected => onChange({...filters, [filterName]: selected})}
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
      <MemberChip filterName="member" filters={filters} onChange={onChange} />
      <MemberChip filterName="actor" filters={filters} onChange={onChange} />
      <DateRangeChip
        allLabel={t('filters.allDates')}
        presets={DATE_PRESETS}
        value={filters.range}
        onChange={range => onChange({...filters, range})}
      />
    </FilterBar>
  );
}
