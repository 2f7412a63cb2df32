import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Card,
  IconButton,
  ListSkeleton,
  Row,
  Text,
  useAction,
  useSheet,
} from '../../components';
import {RunningTimer, TIMER_CONTENT_HEIGHT} from './RunningTimer';
import {StartTimerSheet} from './StartTimerSheet';
import {useTimer} from './useTimer';
import {describeWork} from './work';

function IdleTimer({lastEntry, onResume, onChoose}) {
  const {t} = useTranslation('time');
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
  const {running, lastEntry, isLoading, startTimer, stopTimer} = useTimer();
  const [resumeTimer] = useAction(() => startTimer(lastEntry));

  if (projectId && (running ?? lastEntry)?.projectId !== projectId) {
    return null;
  }
  // Before the first response, a timer may be running on another device.
  if (isLoading) {
    return <ListSkeleton count={1} />;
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

const styles = StyleSheet.create({
  texts: {flex: 1, minHeight: TIMER_CONTENT_HEIGHT, justifyContent: 'center'},
});
