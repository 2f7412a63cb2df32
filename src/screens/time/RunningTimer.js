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
} from '../../components';
import {createStyles, MIN_TOUCH_SIZE} from '../../theme';
import {isUnsent} from './entryRules';
import {TimerClock} from './TimerClock';
import {describeWork} from './work';

/** The idle timer takes this height too, so that starting and stopping move nothing below the card. */
export const TIMER_CONTENT_HEIGHT = MIN_TOUCH_SIZE + 8;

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

const useStyles = createStyles(({colors}) => ({
  texts: {flex: 1, minHeight: TIMER_CONTENT_HEIGHT, justifyContent: 'center'},
  stopIcon: {
    width: 14,
    height: 14,
    borderRadius: 3,
    backgroundColor: colors.onPrimary,
  },
}));
