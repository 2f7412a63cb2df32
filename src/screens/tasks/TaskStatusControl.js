import {
  Row,
  SegmentedControl,
  showErrorToast,
  StatusLabel,
  useEnums,
  useOfflineReason,
} from '../../components';
import {canChangeStatus} from './taskRules';
import {useTaskStatus} from './useTaskStatus';

/** The four statuses, one tap each, or only the current one for a member who may not change it. */
export function TaskStatusControl({task}) {
  const {getEnumOptions} = useEnums();
  const offlineReason = useOfflineReason(true);
  const [status, changeStatus] = useTaskStatus(task);

  function selectStatus(nextStatus) {
    if (offlineReason) {
      showErrorToast(offlineReason);
    } else if (nextStatus !== status) {
      changeStatus(nextStatus);
    }
  }

  if (!canChangeStatus(task)) {
    return (
      <Row>
        <StatusLabel kind="taskStatus" value={status} />
      </Row>
    );
  }
  return (
    <SegmentedControl
      segments={getEnumOptions('taskStatus')}
      value={status}
      onChange={selectStatus}
    />
  );
}
