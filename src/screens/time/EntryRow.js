import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  ListItem,
  MemberAvatar,
  Row,
  Stack,
  StatusLabel,
  TagBadge,
  Text,
  useFormatters,
} from '../../components';
import {useSession} from '../../store';
import {spacing} from '../../theme';
import {getErrorText} from '../../utils/errors';
import {joinDetails} from '../../utils/joinDetails';
import {getEntryName, isRunning, isUnsent} from './entryRules';

const AVATAR_WIDTH = 32;

function hasBadges(entry) {
  return isUnsent(entry) || entry.needsReview || entry.overlaps;
}

function EntryDetails({entry, note, style}) {
  const {t} = useTranslation('time');
  return (
    <Stack gap="xs" style={style}>
      {note ? <Text variant="secondary">{note}</Text> : null}
      {hasBadges(entry) ? (
        <Row wrap>
          {isUnsent(entry) ? (
            <StatusLabel kind="queueStatus" value={entry.queueStatus} />
          ) : null}
          {entry.isDeleted ? (
            <TagBadge tone="neutral" label={t('entry.deletion')} />
          ) : null}
          {entry.needsReview ? (
            <TagBadge tone="danger" label={t('entry.needsReview')} />
          ) : null}
          {entry.overlaps ? (
            <TagBadge tone="warning" label={t('entry.overlaps')} />
          ) : null}
        </Row>
      ) : null}
      {entry.queueError ? (
        <Text variant="secondary" color="danger">
          {getErrorText(entry.queueError)}
        </Text>
      ) : null}
    </Stack>
  );
}

/**
 * `scope` is what all rows of the list share, which the row leaves out: 'member', 'project' or 'task'.
 * `onPress(entry)` applies to the member's own entries.
 */
export function EntryRow({entry, scope = 'member', onPress}) {
  const {t} = useTranslation('time');
  const {formatDate, formatDuration, formatTime, formatTimeRange} =
    useFormatters();
  const {member} = useSession();
  // A queued entry has no member fields.
  const {
    memberId = member.id,
    memberName = member.displayName,
    projectName,
    note,
  } = entry;

  const workName = getEntryName(entry);
  const times = entry.end
    ? formatTimeRange(entry.start, entry.end)
    : t('entry.since', {time: formatTime(entry.start)});
  const {title, context} = {
    member: {title: workName, context: workName !== projectName && projectName},
    project: {title: workName, context: memberName},
    task: {title: memberName, context: formatDate(entry.date, 'weekdayShort')},
  }[scope];
  const hasAvatar = scope !== 'member';
  const extraNote = note === title ? '' : note;

  return (
    <ListItem
      testID="time-entry"
      title={title}
      subtitle={joinDetails(context, times)}
      leading={hasAvatar ? <MemberAvatar name={memberName} /> : null}
      value={
        isRunning(entry) ? t('entry.running') : formatDuration(entry.minutes)
      }
      chevron={false}
      onPress={
        onPress && memberId === member.id
          ? () => onPress(entry.wholeEntry ?? entry)
          : undefined
      }>
      {extraNote || hasBadges(entry) ? (
        <EntryDetails
          entry={entry}
          note={extraNote}
          style={hasAvatar && styles.underTitle}
        />
      ) : null}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  underTitle: {marginLeft: AVATAR_WIDTH + spacing.md},
});
