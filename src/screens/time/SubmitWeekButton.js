import {useTranslation} from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  useFormatters,
  useSheet,
} from '../../components';
import {useSubmitTimesheetMutation} from '../../services/api';
import {getWeekEnd} from '../../utils/calendarDates';
import {ApproverPreview} from '../approvals/ApproverPreview';
import {isRunning} from './entryRules';
import {isLockedStatus} from './timesheetRules';

const BLOCKERS = [
  {name: 'refused', isBlocking: entry => entry.queueStatus === 'refused'},
  {name: 'running', isBlocking: isRunning},
  {name: 'queued', isBlocking: entry => entry.queueStatus === 'queued'},
  {name: 'needsReview', isBlocking: entry => entry.needsReview},
];

/** "Submit week", or the reason why it waits for one of `entries`. */
export function SubmitWeekButton({week, entries}) {
  const {t} = useTranslation('time');
  const {formatDateRange, formatDuration} = useFormatters();
  const confirmationSheet = useSheet();
  const [submitTimesheet] = useSubmitTimesheetMutation();
  const blocker = BLOCKERS.find(({isBlocking}) => entries.some(isBlocking));
  const {weekStart, status} = week;

  return (
    <>
      {status && !isLockedStatus(status) ? (
        <Button
          variant="secondary"
          label={t('submit.action')}
          onlineOnly
          disabled={Boolean(blocker)}
          disabledReason={blocker && t(`submit.blockers.${blocker.name}`)}
          onPress={confirmationSheet.open}
        />
      ) : null}
      <ConfirmationSheet
        {...confirmationSheet.props}
        destructive={false}
        title={t('submit.title')}
        message={t('submit.message', {
          total: formatDuration(week.totalMinutes),
          range: formatDateRange(weekStart, getWeekEnd(weekStart)),
        })}
        confirmLabel={t('common:actions.submit')}
        onConfirm={() => submitTimesheet({weekStart}).unwrap()}
        successMessage={t('submit.done')}>
        <ApproverPreview subjectType="timesheet" />
      </ConfirmationSheet>
    </>
  );
}
