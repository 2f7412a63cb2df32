import {
  Icon,
  ListItem,
  MemberAvatar,
  ProgressBar,
  Row,
  Stack,
  Text,
  useIsNarrow,
} from '../../components';
import {joinDetails} from '../../utils/joinDetails';
import {useLoadText} from './useLoadText';

/** One member's load in a single week. */
export function WeekLoadRow({workload, onOpenWeek}) {
  const {displayName, assignedHours, availableHours, weeks} = workload;
  const {hours, overload, tasks} = useLoadText(
    workload,
    workload.isAvailabilityEstimated,
  );
  const isNarrow = useIsNarrow();
  return (
    <ListItem
      leading={<MemberAvatar name={displayName} />}
      title={displayName}
      subtitle={isNarrow ? `${hours}\n${tasks}` : tasks}
      value={isNarrow ? null : hours}
      accessibilityLabel={joinDetails(displayName, hours, overload, tasks)}
      onPress={() => onOpenWeek(weeks[0].weekStart)}>
      <Stack gap="sm">
        <ProgressBar
          value={assignedHours / availableHours}
          tone={overload ? 'danger' : undefined}
        />
        {overload ? (
          <Row gap="xs">
            <Icon name="alert-triangle" size={14} color="danger" />
            <Text variant="label" color="danger">
              {overload}
            </Text>
          </Row>
        ) : null}
      </Stack>
    </ListItem>
  );
}
