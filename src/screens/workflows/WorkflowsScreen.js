import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  ListSkeleton,
  QueryBoundary,
  ScreenLayout,
  useEnums,
} from '../../components';
import {
  useListAutomationRulesQuery,
  useListWorkflowsQuery,
} from '../../services/api';
import {AutomationRules} from './AutomationRules';

const TYPE_ICONS = {leave: 'sun', expense: 'credit-card', timesheet: 'clock'};

export function WorkflowsScreen({navigation}) {
  const {t} = useTranslation('workflows');
  const {getEnumLabel} = useEnums();
  const workflowsQuery = useListWorkflowsQuery();
  const rulesQuery = useListAutomationRulesQuery();
  const query = {
    ...workflowsQuery,
    refetch: () =>
      Promise.all([workflowsQuery.refetch(), rulesQuery.refetch()]),
  };

  const describeSteps = steps =>
    steps
      .map(step => getEnumLabel('approverRole', step))
      .reduce((first, next) => t('approvals.then', {first, next}));

  return (
    <ScreenLayout title={t('title')} query={query}>
      <QueryBoundary query={query} skeleton={<ListSkeleton count={3} />}>
        {({items}) => (
          <>
            <ListSection
              title={t('approvals.title')}
              footer={t('approvals.footer')}>
              {items.map(({subjectType, steps}) => (
                <ListItem
                  key={subjectType}
                  icon={TYPE_ICONS[subjectType]}
                  title={t(`approvals.types.${subjectType}`)}
                  subtitle={describeSteps(steps)}
                  onPress={() =>
                    navigation.navigate('WorkflowForm', {subjectType})
                  }
                />
              ))}
            </ListSection>
            <AutomationRules query={rulesQuery} />
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
