import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FilterBar, OptionChip, PagedList, useEnums} from '../../components';
import {usePagedQuery, useQueuedItems} from '../../store';
import {ExpenseRow} from './ExpenseRow';
import {UnsentExpenses} from './UnsentExpenses';
import {useExpenseText} from './useExpenseText';
import {useUnsentExpenses} from './useUnsentExpenses';

/** Returns `listedExpenses` by latest date, with the claims that the queue has just sent in their newer state. */
function mergeSentExpenses(listedExpenses, queueItems) {
  const sentExpenses = queueItems.map(item => item.result).filter(Boolean);
  const expensesById = new Map(
    [...listedExpenses, ...sentExpenses].map(expense => [expense.id, expense]),
  );
  return [...expensesById.values()].sort((first, second) =>
    second.date.localeCompare(first.date),
  );
}

/** Claims by month under a status filter: a project's with `projectId`, else the member's own. */
export function ExpenseFeed({projectId, header, empty}) {
  const {t} = useTranslation('expenses');
  const {getEnumOptions} = useEnums();
  const {formatMonth} = useExpenseText();
  const [status, setStatus] = useState(null);
  const query = usePagedQuery('listExpenses', {projectId, status});

  const isInProject = expense => !projectId || expense.projectId === projectId;
  const unsentExpenses = useUnsentExpenses().filter(({expense}) =>
    isInProject(expense),
  );
  const items = mergeSentExpenses(
    query.items,
    useQueuedItems('expense'),
  ).filter(
    expense =>
      isInProject(expense) &&
      (status === null || expense.status === status) &&
      !unsentExpenses.some(({id}) => id === expense.id),
  );
  const isEmpty = query.data && status === null && items.length === 0;

  return (
    <PagedList
      query={query}
      items={items}
      header={
        <>
          {header}
          <UnsentExpenses unsentExpenses={unsentExpenses} />
          {isEmpty ? null : (
            <FilterBar>
              <OptionChip
                title={t('list.status')}
                allLabel={t('list.allStatuses')}
                options={getEnumOptions('expenseStatus')}
                value={status}
                onChange={setStatus}
              />
            </FilterBar>
          )}
        </>
      }
      getSection={formatMonth}
      renderItem={expense => (
        <ExpenseRow
          expense={expense}
          showMember={Boolean(projectId)}
          dateStyle="dayMonth"
        />
      )}
      isFiltered={status !== null}
      onClearFilters={() => setStatus(null)}
      empty={unsentExpenses.length > 0 ? undefined : empty}
    />
  );
}
