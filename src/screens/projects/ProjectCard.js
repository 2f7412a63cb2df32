import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Card,
  Icon,
  ProgressBar,
  Row,
  Stack,
  StatusLabel,
  TagBadge,
  Text,
  useFormatters,
} from '../../components';
import {spacing} from '../../theme';
import {useTaskProgressText} from './useTaskProgressText';

export function ProjectCard({project}) {
  const {t} = useTranslation('projects');
  const {formatDate, formatPercent} = useFormatters();
  const navigation = useNavigation();
  const progressText = useTaskProgressText(project);

  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate('ProjectDetail', {projectId: project.id})
      }>
      <Stack gap="xs">
        <Text variant="title" numberOfLines={3}>
          {project.name}
        </Text>
        <Row gap="xs" justify="space-between" wrap>
          <StatusLabel kind="projectStatus" value={project.status} />
          {project.overdue ? (
            <TagBadge tone="danger" label={t('common:words.overdue')} />
          ) : null}
        </Row>
      </Stack>
      <Stack gap="sm">
        <Row gap="xs" align="flex-end">
          <Text variant="metric">{formatPercent(project.progressPercent)}</Text>
          <Text variant="caption" align="right" style={styles.progressText}>
            {progressText}
          </Text>
        </Row>
        <ProgressBar value={project.progressPercent / 100} />
        <Row gap="xs">
          <Icon name="calendar" size={13} color="textTertiary" />
          <Text variant="caption" style={styles.deadline}>
            {project.deadline ? formatDate(project.deadline) : t('noDeadline')}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: 162, justifyContent: 'space-between', gap: spacing.md},
  // The padding puts the last line on the percentage's baseline.
  progressText: {flex: 1, paddingBottom: 2},
  deadline: {flexShrink: 1},
});
