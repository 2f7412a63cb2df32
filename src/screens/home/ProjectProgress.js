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
import {joinDetails} from '../../utils/joinDetails';
import {useNoProjectsPlaceholder} from '../projects/useNoProjectsPlaceholder';
import {useTaskProgressText} from '../projects/useTaskProgressText';

function ProjectRow({project}) {
  const navigation = useNavigation();
  const {formatPercent} = useFormatters();
  const progressText = useTaskProgressText(project);
  return (
    <ListItem
      title={project.name}
      trailing={
        <Text variant="secondary" align="right">
          {joinDetails(progressText, formatPercent(project.progressPercent))}
        </Text>
      }
      onPress={() =>
        navigation.navigate('ProjectDetail', {projectId: project.id})
      }>
      <ProgressBar value={project.progressPercent / 100} />
    </ListItem>
  );
}

function NoProjects() {
  const {t} = useTranslation('home');
  const placeholder = useNoProjectsPlaceholder();
  return (
    <Stack gap="sm">
      <SectionHeader title={t('projects.title')} />
      <EmptyPlaceholder {...placeholder} />
    </Stack>
  );
}

export function ProjectProgress({projects, filters}) {
  const {t} = useTranslation('home');
  const navigation = useNavigation();

  if (projects.length === 0) {
    return filters.activeCount === 0 ? <NoProjects /> : null;
  }
  const {memberId, from, to} = filters.args;
  const viewAllAction = {
    label: t('common:actions.viewAll'),
    onPress: () => navigation.navigate('Projects', {memberId, from, to}),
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
