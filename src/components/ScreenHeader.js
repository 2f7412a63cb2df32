import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, MIN_TOUCH_SIZE, spacing} from '../theme';
import {IconButton} from './IconButton';
import {Logo} from './Logo';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';
import {useGoBack} from './useGoBack';

/** `actions` holds IconButton props, and falsy entries are skipped. */
export function ScreenHeader({title, isTab, showLogo, actions = [], onBack}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  // VoiceOver moves to a new screen by itself. TalkBack does not notice one within an activity.
  useAnnouncement(Platform.OS === 'android' && title);
  const handleBack = onBack ?? goBack;
  const shownActions = actions.filter(Boolean);
  // Equal widths on both sides center a stack title, until it needs the space beside the back button.
  const sideWidth = Math.max(1, shownActions.length) * MIN_TOUCH_SIZE;

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={styles.bar}>
        {isTab ? (
          <View style={styles.tabStart}>
            {showLogo ? (
              <View style={styles.logo}>
                <Logo />
              </View>
            ) : null}
          </View>
        ) : (
          <View style={[styles.start, {maxWidth: sideWidth}]}>
            {handleBack ? (
              <IconButton
                icon="chevron-left"
                size={24}
                label={t('common:actions.back')}
                onPress={handleBack}
              />
            ) : null}
          </View>
        )}
        <Text
          role="heading"
          variant={isTab ? 'tabTitle' : 'header'}
          align={isTab ? 'left' : 'center'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {title}
        </Text>
        <View style={[styles.actions, {width: sideWidth}]}>
          {shownActions.map(action => (
            <IconButton key={action.icon} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  tabStart: {paddingLeft: 10},
  logo: {paddingRight: spacing.sm},
  // The large factor gives this side the space that the title leaves, up to its maxWidth.
  start: {flexBasis: MIN_TOUCH_SIZE, flexGrow: 1000},
  actions: {flexDirection: 'row'},
  title: {minWidth: 0, flexGrow: 1, flexShrink: 1},
}));
