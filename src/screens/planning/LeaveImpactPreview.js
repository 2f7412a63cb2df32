import {useTranslation} from 'react-i18next';

import {InlineAlert, useFormatters} from '../../components';
import {usePreviewLeaveImpactQuery} from '../../services/api';
import {useSession} from '../../store';

const MAX_LINE_COUNT = 3;

/**
 * The tasks due and the teammates away in the dates of a leave form, for `memberId` or else the
 * signed-in member. It is advice, so it draws nothing while it loads or when it fails.
 */
export function LeaveImpactPreview({startDate, endDate, memberId}) {
  const {t} = useTranslation('planning');
  const {formatDate, formatDateRange} = useFormatters();
  const {member} = useSession();
  const skip = !startDate || !endDate || endDate < startDate;
  const {currentData: impact} = usePreviewLeaveImpactQuery(
    {from: startDate, to: endDate, memberId},
    {skip},
  );
  if (skip || !impact) {
    return null;
  }

  function joinLines(lines, totalCount) {
    const shownLines = lines.slice(0, MAX_LINE_COUNT);
    const hiddenCount = totalCount - shownLines.length;
    if (hiddenCount > 0) {
      shownLines.push(t('preview.more', {amount: hiddenCount}));
    }
    return shownLines.join('\n');
  }

  const taskLines = impact.dueTasks.map(({title, dueDate}) =>
    t('preview.task', {title, date: formatDate(dueDate, 'weekdayShort')}),
  );
  const absenceLines = impact.absentMembers.map(
    absence =>
      `${absence.displayName}, ${formatDateRange(absence.startDate, absence.endDate)}`,
  );
  const count = impact.dueTaskCount;

  return (
    <>
      {count > 0 ? (
        <InlineAlert
          tone="warning"
          title={
            impact.memberId === member.id
              ? t('preview.ownTasks', {count})
              : t('preview.tasks', {count})
          }
          message={joinLines(taskLines, count)}
        />
      ) : null}
      {impact.absenceCount > 0 ? (
        <InlineAlert
          tone="info"
          icon="users"
          title={t('impact.alsoAway')}
          message={joinLines(absenceLines, impact.absenceCount)}
        />
      ) : null}
    </>
  );
}
