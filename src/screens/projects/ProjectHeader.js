import {useNavigation} from '@react-navigation/native';
import {minutesInHour} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';

import {
  InlineAlert,
  ListItem,
  ListSection,
  MetricRow,
  StatusLabel,
  useFormatters,
} from '../../components';
import {useSession} from '../../store';
import {getBudgetTone, isArchivedProject} from './projectRules';
import {useRestoreProjectAction} from './useRestoreProjectAction';

const WHOLE_HOURS_THRESHOLD = 100;
const UNKNOWN_VALUE = '–';

function toRoundedHours(minutes) {
  const hours = minutes / minutesInHour;
  return Number(hours.toFixed(hours < WHOLE_HOURS_THRESHOLD ? 1 : 0));
}

function useMetrics(project, summary) {
  const {t} = useTranslation('projects');
  const {formatHours, formatNumber, formatPercent} = useFormatters();
  const {isManagerOrAbove} = useSession();
  const readableHoursLabel = isManagerOrAbove
    ? t('metrics.loggedByTeam')
    : t('metrics.loggedVisible');
  const usedPercent = summary?.budget?.usedPercent ?? null;
  const counts = {
    done: formatNumber(project.doneTaskCount),
    total: formatNumber(project.taskCount),
  };
  return [
    {
      value: formatPercent(project.progressPercent),
      label: project.taskCount === 0 ? t('noTasks') : t('metrics.done', counts),
    },
    {
      value: summary
        ? formatHours(toRoundedHours(summary.loggedMinutes))
        : UNKNOWN_VALUE,
      label: project.hasOwnerRights ? t('metrics.logged') : readableHoursLabel,
    },
    project.budget === null
      ? {
          value: summary ? formatNumber(summary.memberCount) : UNKNOWN_VALUE,
          label: t('metrics.members', {count: summary?.memberCount ?? 0}),
        }
      : {
          value:
            usedPercent === null ? UNKNOWN_VALUE : formatPercent(usedPercent),
          label: t('metrics.budgetUsed'),
          color: getBudgetTone(usedPercent),
        },
  ];
}

/** The figures above a project's tabs. `summary` is undefined while it loads. */
export function ProjectHeader({project, summary}) {
  const {t} = useTranslation('projects');
  const {formatDate} = useFormatters();
  const navigation = useNavigation();
  const metrics = useMetrics(project, summary);
  const restoreAction = useRestoreProjectAction(project);
  const date = project.deadline && formatDate(project.deadline);
  const deadlineText = project.overdue ? t('wasDue', {date}) : t('due', {date});

  return (
    <>
      {isArchivedProject(project) ? (
        <InlineAlert
          tone="info"
          icon="archive"
          message={t('archivedNotice')}
          action={project.canEdit && restoreAction}
        />
      ) : null}
      <MetricRow metrics={metrics} />
      <ListSection>
        <ListItem
          title={
            project.hasOwnerRights
              ? t('overview.linkWithBudget')
              : t('overview.title')
          }
          subtitle={date ? deadlineText : t('noDeadline')}
          subtitleColor={project.overdue ? 'danger' : undefined}
          trailing={<StatusLabel kind="projectStatus" value={project.status} />}
          chevron
          onPress={() =>
            navigation.navigate('ProjectOverview', {projectId: project.id})
          }
        />
      </ListSection>
    </>
  );
}
