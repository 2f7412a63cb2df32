import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import ActionSheet, {
  ScrollView as SheetScrollView,
} from 'react-native-actions-sheet';

import {createStyles, radii, spacing, useTheme} from '../../theme';
import {FieldScrollView, RevealFieldContext} from '../FieldScrollView';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {TextButton} from '../TextButton';
import {useLatest} from '../useLatest';
import {useOpenCount} from './useOpenCount';

// The close button serves screen readers and keyboards instead.
const BACKDROP_PROPS = {
  accessible: false,
  tabIndex: -1,
  importantForAccessibility: 'no',
};

// A field in a sheet that does not scroll must not scroll the screen behind it.
const ignoreReveal = () => {};

function SheetHeader({title, action, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {title ? (
          <Text
            variant="header"
            role="heading"
            aria-level={2}
            numberOfLines={4}>
            {title}
          </Text>
        ) : null}
      </View>
      {action ? <TextButton {...action} /> : null}
      <IconButton
        icon="x"
        size={20}
        color="textSecondary"
        label={t('common:actions.close')}
        onPress={onClose}
      />
    </View>
  );
}

function SheetWindow({
  visible,
  onClose,
  onClosed,
  title,
  action,
  footer,
  scroll = true,
  padded = true,
  children,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const sheetRef = useRef(null);
  // The library's swipe gesture keeps the handlers of its first render.
  const latestOnClose = useLatest(onClose);
  const latestOnClosed = useLatest(onClosed);
  const [isClosed, setIsClosed] = useState(false);

  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
      sheetRef.current.show();
    } else {
      sheetRef.current.hide();
    }
  }, [visible]);

  // The library reports the close before React unmounts its modal. iOS would present a system
  // picker on that modal, and then dismiss the picker in place of the modal.
  useEffect(() => {
    if (isClosed) {
      latestOnClosed.current?.();
    }
  }, [isClosed, latestOnClosed]);

  // Returning false leaves the decision to the owner of `visible`, which may ask before it discards input.
  function handleCloseRequest() {
    latestOnClose.current();
    return false;
  }

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      disableElevation
      drawUnderStatusBar={false}
      onRequestClose={handleCloseRequest}
      onClose={() => setIsClosed(true)}
      overlayColor={colors.overlay}
      defaultOverlayOpacity={0.5}
      backdropProps={BACKDROP_PROPS}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}>
      <View style={styles.body} testID="sheet" onAccessibilityEscape={onClose}>
        <SheetHeader title={title} action={action} onClose={onClose} />
        {scroll ? (
          <FieldScrollView
            component={SheetScrollView}
            style={styles.scroller}
            contentStyle={[
              padded ? styles.padded : styles.unpadded,
              footer && styles.aboveFooter,
            ]}>
            {children}
          </FieldScrollView>
        ) : (
          <RevealFieldContext.Provider value={ignoreReveal}>
            {children}
          </RevealFieldContext.Provider>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ActionSheet>
  );
}

/**
 * A modal sheet controlled by `visible`. The back button, a swipe and the backdrop call `onClose`.
 * A sheet that opens from this one must be among its children, or iOS will not present it.
 */
export function BottomSheet(props) {
  // A modal would stay above a screen that a link or an alert opens meanwhile.
  const visible = useIsFocused() && props.visible;
  const openCount = useOpenCount(visible);
  return openCount > 0 ? (
    <SheetWindow key={openCount} {...props} visible={visible} />
  ) : null;
}

const useStyles = createStyles(({colors}) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  indicator: {
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 0,
    backgroundColor: colors.borderStrong,
  },
  body: {flexShrink: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: {flex: 1, alignSelf: 'center', paddingVertical: spacing.sm},
  scroller: {flexGrow: 0, flexShrink: 1},
  padded: {paddingTop: spacing.xs},
  unpadded: {gap: 0, padding: 0, paddingBottom: spacing.md},
  aboveFooter: {paddingBottom: spacing.sm},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
}));
