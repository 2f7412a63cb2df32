import {StyleSheet} from 'react-native';

import {
  Row,
  SegmentedControl,
  showErrorToast,
  StatusLabel,
  useEnums,
  useOfflineReason,
} from '../../components';
import {spacing} from '../../theme';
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
      <Row style={styles.label}>
        <StatusLabel kind="taskStatus" value={status} />
      </Row>
    );
  }
  return (
    <SegmentedControl
      role="radiogroup"
      segments={getEnumOptions('taskStatus')}
      value={status}
      onChange={selectStatus}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the label with the page heading above it, as that heading's subtitle.
  label: {marginTop: -spacing.md, paddingHorizontal: spacing.xs},
});
