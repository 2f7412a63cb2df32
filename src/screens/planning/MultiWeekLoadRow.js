import {View} from 'react-native';

import {
  Icon,
  ListItem,
  MemberAvatar,
  Row,
  Text,
  Touchable,
  useFormatters,
} from '../../components';
import {createStyles, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {useLoadText} from './useLoadText';

function WeekCell({workload, week, onPress}) {
  const styles = useStyles();
  const {formatDate, formatNumber} = useFormatters();
  const {hours, capacity, overload, tasks} = useLoadText(
    week,
    workload.isAvailabilityEstimated,
  );
  const date = formatDate(week.weekStart);
  const color = overload ? 'danger' : 'textSecondary';
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={joinDetails(
        workload.displayName,
        date,
        hours,
        overload,
        tasks,
      )}
      style={[styles.cell, overload && styles.overloadedCell]}>
      <Text variant="caption" color={color} align="center">
        {date}
      </Text>
      <Row gap="xs" justify="center" wrap>
        {overload ? (
          <Icon name="alert-triangle" size={12} color="danger" />
        ) : null}
        <Text variant="title" color={overload ? 'danger' : 'text'}>
          {formatNumber(week.assignedHours, 1)}
        </Text>
      </Row>
      <Text variant="caption" color={color} align="center">
        {capacity}
      </Text>
    </Touchable>
  );
}

/** One member's load in several weeks, side by side. */
export function MultiWeekLoadRow({workload, onOpenWeek}) {
  const styles = useStyles();
  const {displayName, weeks} = workload;
  const {tasks} = useLoadText(workload);
  return (
    <View>
      <ListItem
        leading={<MemberAvatar name={displayName} />}
        title={displayName}
        subtitle={tasks}
      />
      <View style={styles.cells}>
        {weeks.map(week => (
          <WeekCell
            key={week.weekStart}
            workload={workload}
            week={week}
            onPress={() => onOpenWeek(week.weekStart)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  cells: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  cell: {
    flex: 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.background,
  },
  overloadedCell: {backgroundColor: tones.danger.tint},
}));
