import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  IconButton,
  Row,
  StatusLabel,
  Text,
  Touchable,
  useAction,
  useSheet,
} from '../../components';
import {createStyles, MIN_TOUCH_SIZE} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {isUnsent} from './queuedEntries';
import {StartTimerSheet} from './StartTimerSheet';
import {TimerClock} from './TimerClock';
import {useTimer} from './useTimer';

function describeWork({taskTitle, note, projectName}) {
  return joinDetails(taskTitle ?? note, projectName);
}

export function RunningTimer({entry, onStop}) {
  const {t} = useTranslation('time');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card tone="accent" testID="running-timer">
      <Row gap="md">
        <Touchable
          feedback="opacity"
          accessibilityHint={t('timer.edit')}
          onPress={() => navigation.navigate('TimeEntryEdit', {entry})}
          style={styles.texts}>
          <Row gap="md" wrap>
            <TimerClock start={entry.start} />
            {isUnsent(entry) ? (
              <StatusLabel kind="queueStatus" value={entry.queueStatus} />
            ) : null}
          </Row>
          <Text variant="secondary" numberOfLines={2}>
            {describeWork(entry)}
          </Text>
        </Touchable>
        <IconButton
          filled
          icon={<View style={styles.stopIcon} />}
          label={t('timer.stop')}
          onPress={onStop}
        />
      </Row>
    </Card>
  );
}

function IdleTimer({lastEntry, onResume, onChoose}) {
  const {t} = useTranslation('time');
  const styles = useStyles();
  return (
    <Card>
      <Row gap="xs">
        <View accessible style={styles.texts}>
          <Text variant="title">
            {lastEntry ? t('timer.resumeTitle') : t('timer.idleTitle')}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {lastEntry ? describeWork(lastEntry) : t('timer.idleMessage')}
          </Text>
        </View>
        {lastEntry ? (
          <IconButton
            icon="list"
            color="textSecondary"
            label={t('timer.chooseWork')}
            onPress={onChoose}
          />
        ) : null}
        <IconButton
          filled
          icon="play"
          size={18}
          label={lastEntry ? t('timer.resume') : t('timer.start')}
          onPress={lastEntry ? onResume : onChoose}
        />
      </Row>
    </Card>
  );
}

/** The running timer, or one tap that resumes the last work. With `projectId` it shows only that project's. */
export function TimerCard({projectId}) {
  const startSheet = useSheet();
  const {running, lastEntry, startTimer, stopTimer} = useTimer();
  const [resumeTimer] = useAction(() => startTimer(lastEntry));

  if (projectId && (running ?? lastEntry)?.projectId !== projectId) {
    return null;
  }
  return (
    <>
      {running ? (
        <RunningTimer entry={running} onStop={stopTimer} />
      ) : (
        <IdleTimer
          lastEntry={lastEntry}
          onResume={resumeTimer}
          onChoose={startSheet.open}
        />
      )}
      <StartTimerSheet {...startSheet.props} onStart={startTimer} />
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  texts: {flex: 1, minHeight: MIN_TOUCH_SIZE + 8, justifyContent: 'center'},
  stopIcon: {
    width: 14,
    height: 14,
    borderRadius: 3,
    backgroundColor: colors.onPrimary,
  },
}));
