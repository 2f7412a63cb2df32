import {useTranslation} from 'react-i18next';

import {
  CheckboxRow,
  Icon,
  ListItem,
  showErrorToast,
  useFormatters,
  useOfflineReason,
  useOptimisticValue,
} from '../../components';
import {useSetOnboardingItemDoneMutation} from '../../services/api';
import {countDaysBetween} from '../../utils/calendarDates';
import {joinDetails} from '../../utils/joinDetails';

const CHECKBOX_SIZE = 22;

function useDueLabel(item) {
  const {t} = useTranslation();
  const {formatRelativeDay, getLocalDate, today} = useFormatters();
  if (item.done) {
    return {
      text: t('tasks:due.completed', {
        date: formatRelativeDay(getLocalDate(item.doneAt)),
      }),
    };
  }
  if (item.dueDate < today) {
    return {
      text: t('tasks:due.overdue', {
        count: countDaysBetween(item.dueDate, today),
      }),
      color: 'danger',
    };
  }
  return {text: t('tasks:due.on', {date: formatRelativeDay(item.dueDate)})};
}

/** A checklist step, which is a checkbox for those who may complete it. `detail` follows the due date. */
export function StepRow({item, detail}) {
  const {t} = useTranslation('onboarding');
  const offlineReason = useOfflineReason(true);
  const [setItemDone] = useSetOnboardingItemDoneMutation();
  const [isDone, setDone] = useOptimisticValue(
    item,
    'done',
    done => setItemDone({id: item.id, body: {done}}).unwrap(),
    {
      successMessage: ({done}) =>
        done ? t('step.completed') : t('step.reopened'),
    },
  );
  const dueLabel = useDueLabel(item);
  const subtitle = joinDetails(dueLabel.text, detail);

  if (item.canComplete) {
    return (
      <CheckboxRow
        label={item.title}
        hint={subtitle}
        hintColor={dueLabel.color}
        value={isDone}
        // `onlineOnly` would replace the due date with the offline reason.
        onValueChange={
          offlineReason ? () => showErrorToast(offlineReason) : setDone
        }
      />
    );
  }
  return (
    <ListItem
      title={item.title}
      titleLines={0}
      subtitle={subtitle}
      subtitleColor={dueLabel.color}
      leading={
        <Icon
          name={item.done ? 'check' : 'clock'}
          size={CHECKBOX_SIZE}
          color={item.done ? 'success' : 'textTertiary'}
        />
      }
    />
  );
}
