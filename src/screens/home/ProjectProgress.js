import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {
  EmptyPlaceholder,
  ListItem,
  ListSection,
  ProgressBar,
  SectionHeader,
  Stack,
  Text,
  useFormatters,
} from '../../components';
import {useSession} from '../../store';
import {joinDetails} from '../../utils/joinDetails';

function ProjectRow({project}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {formatPercent} = useFormatters();
  const counts =
    project.taskCount === 0
      ? t('projects.noTasks')
      : t('common:progress', {
          done: project.doneTaskCount,
          total: project.taskCount,
        });
  return (
    <ListItem
      title={project.name}
      trailing={
        <Text variant="secondary">
          {joinDetails(counts, formatPercent(project.progressPercent))}
        </Text>
      }
      onPress={() =>
        navigation.navigate('ProjectDetail', {projectId: project.id})
      }>
      <ProgressBar value={project.progressPercent / 100} label={project.name} />
    </ListItem>
  );
}

function NoProjects() {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {isManagerOrAbove} = useSession();
  return (
    <Stack gap="sm">
      <SectionHeader title={t('projects.title')} />
      <EmptyPlaceholder
        icon="folder"
        title={t('projects.emptyTitle')}
        message={
          isManagerOrAbove
            ? t('projects.managerMessage')
            : t('projects.employeeMessage')
        }
        action={
          isManagerOrAbove && {
            label: t('projects.create'),
            onlineOnly: true,
            onPress: () => navigation.navigate('ProjectForm'),
          }
        }
      />
    </Stack>
  );
}

export function ProjectProgress({projects, filters}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();

  if (projects.length === 0) {
    return filters.activeCount === 0 ? <NoProjects /> : null;
  }
  const viewAllAction = {
    label: t('common:actions.viewAll'),
    onPress: () => navigation.navigate('Projects'),
  };
  return (
    <ListSection
      title={t('projects.title')}
      action={filters.project ? undefined : viewAllAction}>
      {projects.map(project => (
        <ProjectRow key={project.id} project={project} />
      ))}
    </ListSection>
  );
}
