import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PagedList, ScreenLayout, useFormatters} from '../../components';
import {usePagedQuery} from '../../store';
import {AuditFilters} from './AuditFilters';
import {AuditRow} from './AuditRow';

const NO_FILTERS = {kind: null, member: null, actor: null, range: null};

export function AuditLogScreen({route}) {
  const {t} = useTranslation('audit');
  const {formatDate, getLocalDate} = useFormatters();
  // A link may give the id without the name.
  const {memberId, memberName = t('filters.unnamedMember')} =
    route.params ?? {};
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    member: memberId ? {id: memberId, displayName: memberName} : null,
  });
  const query = usePagedQuery('listAuditEntries', {
    kind: filters.kind,
    memberId: filters.member?.id,
    actorId: filters.actor?.id,
    from: filters.range?.from,
    to: filters.range?.to,
  });

  return (
    <ScreenLayout title={t('title')} scroll={false} query={query}>
      <PagedList
        query={query}
        renderItem={entry => <AuditRow entry={entry} />}
        getSection={entry =>
          formatDate(getLocalDate(entry.createdAt), 'weekdayLong')
        }
        header={<AuditFilters filters={filters} onChange={setFilters} />}
        isFiltered={Object.values(filters).some(Boolean)}
        onClearFilters={() => setFilters(NO_FILTERS)}
        empty={{
          icon: 'file-text',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      />
    </ScreenLayout>
  );
}
