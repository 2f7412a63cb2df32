import {useTranslation} from 'react-i18next';

import {
  Card,
  DetailRow,
  ListSection,
  ListSkeleton,
  PageHeading,
  QueryBoundary,
  ScreenLayout,
  StatusLabel,
  Text,
  useFormatters,
} from '../../components';
import {
  useGetProjectQuery,
  useGetProjectSummaryQuery,
} from '../../services/api';
import {BudgetSection} from './BudgetSection';

function ProjectBudget({projectId}) {
  const query = useGetProjectSummaryQuery({id: projectId});
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton count={3} />}>
      {({budget}) => (budget ? <BudgetSection budget={budget} /> : null)}
    </QueryBoundary>
  );
}

export function ProjectOverviewScreen({route, navigation}) {
  const {t} = useTranslation('projects');
  const {formatDate} = useFormatters();
  const {projectId} = route.params;
  const query = useGetProjectQuery({id: projectId});
  const editAction = query.data?.canEdit && {
    icon: 'edit-2',
    label: t('edit'),
    onlineOnly: true,
    onPress: () => navigation.navigate('ProjectForm', {projectId}),
  };

  return (
    <ScreenLayout
      title={t('overview.title')}
      query={query}
      actions={[editAction]}>
      <QueryBoundary query={query}>
        {project => (
          <>
            <PageHeading title={project.name} />
            {project.description ? (
              <Card>
                <Text selectable>{project.description}</Text>
              </Card>
            ) : null}
            <ListSection>
              <DetailRow
                label={t('fields.status')}
                value={
                  <StatusLabel kind="projectStatus" value={project.status} />
                }
              />
              <DetailRow label={t('fields.owner')} value={project.ownerName} />
              <DetailRow
                label={t('fields.startDate')}
                value={formatDate(project.startDate, 'full')}
              />
              <DetailRow
                label={t('fields.deadline')}
                value={
                  project.deadline
                    ? formatDate(project.deadline, 'full')
                    : t('noDeadline')
                }
              />
            </ListSection>
            {project.hasOwnerRights ? (
              <ProjectBudget projectId={projectId} />
            ) : null}
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
