import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {PagedList, useFormatters} from '../../components';
import {usePagedQuery} from '../../store';
import {ApprovalFilters} from './ApprovalFilters';

const NO_FILTERS = {
  subjectType: undefined,
  requesterId: undefined,
  projectId: undefined,
  from: undefined,
  to: undefined,
};

/** Pending steps, oldest first. The filters are route params, so that Home and links can set them. */
export function ApprovalList({organizationWide, renderItem, empty}) {
  const {t} = useTranslation('approvals');
  const navigation = useNavigation();
  const {formatRelativeDay, getLocalDate} = useFormatters();
  const {subjectType, requesterId, projectId, from, to} =
    useRoute().params ?? {};
  const filters = {subjectType, requesterId, projectId, from, to};
  const query = usePagedQuery('listApprovals', {...filters, organizationWide});
  const isFiltered = Object.values(filters).some(Boolean);
  const filterBar = (isFiltered || query.items.length > 0) && (
    <ApprovalFilters
      filters={filters}
      onChange={changes => navigation.setParams(changes)}
    />
  );

  return (
    <PagedList
      query={query}
      header={filterBar}
      getSection={approval =>
        t('steps.waitingSince', {
          day: formatRelativeDay(getLocalDate(approval.createdAt)),
        })
      }
      renderItem={renderItem}
      isFiltered={isFiltered}
      onClearFilters={() => navigation.setParams(NO_FILTERS)}
      empty={empty}
    />
  );
}
