import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmptyPlaceholder,
  ErrorAlert,
  hasUsableData,
  QueryBoundary,
  ScreenFallback,
  ScreenLayout,
  useFormatters,
} from '../../components';
import {useGetProjectQuery} from '../../services/api';
import {useServices} from '../../services/device/ServicesContext';
import {useSession} from '../../store';
import {toCalendarDate} from '../../utils/calendarDates';
import {useProjectOptions} from '../projects/useProjectOptions';
import {ExpenseForm} from './ExpenseForm';
import {RejectionAlert} from './RejectionAlert';
import {useExpenseQuery} from './useExpenseQuery';
import {useUnsentExpense} from './useUnsentExpenses';

function NoProjectsPlaceholder() {
  const {t} = useTranslation('expenses');
  const navigation = useNavigation();
  const {isManagerOrAbove} = useSession();
  return (
    <EmptyPlaceholder
      icon="folder"
      title={t('form.noProjectsTitle')}
      message={
        isManagerOrAbove
          ? t('form.noProjectsCreateMessage')
          : t('form.noProjectsMessage')
      }
      action={
        isManagerOrAbove && {
          label: t('form.createProject'),
          onPress: () => navigation.navigate('ProjectForm'),
          onlineOnly: true,
        }
      }
    />
  );
}

function NewExpenseForm({projectId}) {
  const {t} = useTranslation('expenses');
  const {currency} = useFormatters();
  const {createUuid} = useServices();
  const [id] = useState(createUuid);
  const {chooser, projects} = useProjectOptions();
  // `projects` is one page of the list, which may lack `projectId`.
  const projectQuery = useGetProjectQuery({id: projectId}, {skip: !projectId});

  if (projects.length === 0) {
    return (
      <ScreenLayout title={t('form.newTitle')}>
        <QueryBoundary query={chooser.query}>
          {() => <NoProjectsPlaceholder />}
        </QueryBoundary>
      </ScreenLayout>
    );
  }
  const project =
    projectQuery.data ??
    projects.find(candidate => candidate.id === projectId) ??
    (projects.length === 1 ? projects[0] : undefined);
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
    <ScreenFallback title={title} query={query} />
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
