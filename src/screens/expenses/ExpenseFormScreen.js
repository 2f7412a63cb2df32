import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmptyPlaceholder,
  ErrorAlert,
  hasUsableData,
  QueryBoundary,
  ScreenLayout,
  useFormatters,
} from '../../components';
import {useServices} from '../../services/device/ServicesContext';
import {useSession} from '../../store';
import {toCalendarDate} from '../../utils/calendarDates';
import {useProjectOptions} from '../projects/useProjectOptions';
import {ExpenseForm} from './ExpenseForm';
import {RejectionAlert} from './RejectionAlert';
import {useExpenseQuery} from './useExpenseQuery';
import {useUnsentExpense} from './useUnsentExpenses';

function NoProjectsPlaceholder({navigation}) {
  const {t} = useTranslation('expenses');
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

function NewExpenseForm({projectId, navigation}) {
  const {t} = useTranslation('expenses');
  const {currency} = useFormatters();
  const {createUuid} = useServices();
  const [id] = useState(createUuid);
  const {chooser, projects} = useProjectOptions();

  if (projects.length === 0) {
    return (
      <ScreenLayout title={t('form.newTitle')}>
        <QueryBoundary query={chooser.query}>
          {() => <NoProjectsPlaceholder navigation={navigation} />}
        </QueryBoundary>
      </ScreenLayout>
    );
  }
  const initialProjectId =
    projectId ?? (projects.length === 1 ? projects[0].id : null);
  const expense = {
    id,
    projectId: initialProjectId,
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
      notice={<RejectionAlert expense={query.data} />}
    />
  ) : (
    <ScreenLayout title={title}>
      <QueryBoundary query={query} />
    </ScreenLayout>
  );
}

/** Creates a claim, in `projectId` if given, or edits `expenseId` as the queue or else the server has it. */
export function ExpenseFormScreen({navigation, route}) {
  const {t} = useTranslation('expenses');
  const {expenseId, projectId} = route.params ?? {};
  // The form keeps its origin when the queue sends the claim in the meantime.
  const [unsent] = useState(useUnsentExpense(expenseId));

  if (unsent?.claimItem) {
    return (
      <ExpenseForm
        title={t('form.editTitle')}
        expense={unsent.expense}
        isNew={unsent.isNew}
        notice={<ErrorAlert error={unsent.error} />}
      />
    );
  }
  return expenseId ? (
    <StoredExpenseForm expenseId={expenseId} />
  ) : (
    <NewExpenseForm projectId={projectId} navigation={navigation} />
  );
}
