import {useTranslation} from 'react-i18next';

import {Button, useAction} from '../../components';
import {RunningTimer} from './RunningTimer';
import {useTimer} from './useTimer';
import {getTaskWork} from './work';

/** Starts the timer on `task`, and shows that timer while it runs. */
export function StartTimerButton({task}) {
  const {t} = useTranslation('time');
  const {running, startTimer, stopTimer} = useTimer();
  const [startTaskTimer] = useAction(() => startTimer(getTaskWork(task)), {
    successMessage: running && t('timer.switched'),
  });

  return running?.taskId === task.id ? (
    <RunningTimer entry={running} onStop={stopTimer} />
  ) : (
    <Button
      variant="secondary"
      icon="play"
      label={t('timer.start')}
      onPress={startTaskTimer}
    />
  );
}
