import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PagedList, ScreenLayout, useFormatters} from '../../components';
import {usePagedQuery} from '../../store';
import {AuditFilters} from './AuditFilters';
import {AuditRow} from './AuditRow';

export function AuditLogScreen({route}) {
  const {t} = useTranslation('audit');
  const {formatDateTitle, getLocalDate} = useFormatters();
  const [filters, setFilters] = useState({memberId: route.params?.memberId});
  const {kind, memberId, actorId, range} = filters;
  const query = usePagedQuery('listAuditEntries', {
    kind,
    memberId,
    actorId,
    from: range?.from,
    to: range?.to,
  });

  return (
    <ScreenLayout title={t('title')} scroll={false} query={query}>
      <PagedList
        query={query}
        renderItem={entry => <AuditRow entry={entry} />}
        getSection={entry =>
          formatDateTitle(getLocalDate(entry.createdAt), 'weekdayLong')
        }
        header={<AuditFilters filters={filters} onChange={setFilters} />}
        isFiltered={Object.values(filters).some(Boolean)}
        onClearFilters={() => setFilters({})}
        empty={{
          icon: 'file-text',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      />
    </ScreenLayout>
  );
}
