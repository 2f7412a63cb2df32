import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmptyPlaceholder,
  ErrorAlert,
  hasUsableData,
  ListSkeleton,
  QueryBoundary,
  ScreenFallback,
  ScreenLayout,
  useFormatters,
} from '../../components';
import {useServices} from '../../services/device/ServicesContext';
import {toCalendarDate} from '../../utils/calendarDates';
import {useNoProjectsPlaceholder} from '../projects/useNoProjectsPlaceholder';
import {useProjectName} from '../projects/useProjectName';
import {useProjectOptions} from '../projects/useProjectOptions';
import {ExpenseForm} from './ExpenseForm';
import {RejectionAlert} from './RejectionAlert';
import {useExpenseQuery} from './useExpenseQuery';
import {useUnsentExpense} from './useUnsentExpenses';

function NewExpenseForm({projectId}) {
  const {t} = useTranslation('expenses');
  const {currency} = useFormatters();
  const {createUuid} = useServices();
  const [id] = useState(createUuid);
  const {chooser, projects} = useProjectOptions();
  const projectName = useProjectName(projectId);
  const noProjects = useNoProjectsPlaceholder();

  if (projects.length === 0) {
    return (
      <ScreenLayout title={t('form.newTitle')}>
        <QueryBoundary
          query={chooser.query}
          skeleton={<ListSkeleton variant="form" />}>
          {() => (
            <EmptyPlaceholder
              {...noProjects}
              title={t('form.noProjectsTitle')}
              message={
                noProjects.action
                  ? t('form.noProjectsCreateMessage')
                  : t('form.noProjectsMessage')
              }
            />
          )}
        </QueryBoundary>
      </ScreenLayout>
    );
  }
  const onlyProject = projects.length === 1 ? projects[0] : undefined;
  // A link can name a project that the member cannot read. Only a complete list rules it out.
  const isSelectable = projectId && (projectName || chooser.query.hasMore);
  const project = isSelectable
    ? {id: projectId, name: projectName}
    : onlyProject;
  const expense = {
    id,
    projectId: project?.id ?? null,
    projectName: project?.name,
    amount: null,
    currency,
    convertedAmount: null,
    date: toCalendarDate(new Date()),
    category: null,
    description: '',
    receiptUrl: null,
  };
  return <ExpenseForm title={t('form.newTitle')} expense={expense} isNew />;
}

function StoredExpenseForm({expenseId}) {
  const {t} = useTranslation('expenses');
  const query = useExpenseQuery(expenseId);
  const title = t('form.editTitle');
  return hasUsableData(query) ? (
    <ExpenseForm
      title={title}
      expense={query.data}
      alert={<RejectionAlert expense={query.data} />}
    />
  ) : (
    <ScreenFallback variant="form" title={title} query={query} />
  );
}

/** Creates a claim, in `projectId` if given, or edits `expenseId` as the queue or else the server has it. */
export function ExpenseFormScreen({route}) {
  const {t} = useTranslation('expenses');
  const {expenseId, projectId} = route.params ?? {};
  // The first value is kept, so that the form stays mounted when the queue sends the claim meanwhile.
  const [unsent] = useState(useUnsentExpense(expenseId));

  if (unsent?.claimItem) {
    return (
      <ExpenseForm
        title={t('form.editTitle')}
        expense={unsent.expense}
        isNew={unsent.isNew}
        alert={<ErrorAlert error={unsent.error} />}
      />
    );
  }
  return expenseId ? (
    <StoredExpenseForm expenseId={expenseId} />
  ) : (
    <NewExpenseForm projectId={projectId} />
  );
}
