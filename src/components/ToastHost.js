import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {createStyles, radii, spacing} from '../theme';
import {useFooterHeight} from './footerHeight';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAndroidKeyboardHeight} from './useAndroidKeyboardHeight';

// Clears the tab bar and a footer with one row of buttons, so that a toast covers no button.
const BOTTOM_OFFSET = 84;

function ToastMessage({type, text1: message, isVisible}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const footerHeight = useFooterHeight();
  // The library avoids the keyboard only on iOS, and an edge-to-edge window is not resized.
  const keyboardHeight = useAndroidKeyboardHeight();
  if (!isVisible) {
    return null;
  }
  const coveredHeight = keyboardHeight + Math.max(footerHeight, insets.bottom);
  // The library fixes its offset when a toast is shown, and the footer can change after that.
  const marginBottom = Math.max(
    0,
    coveredHeight + spacing.sm - insets.bottom - BOTTOM_OFFSET,
  );
  return (
    <View
      style={[
        styles.toast,
        type === 'error' && styles.errorToast,
        {marginBottom},
      ]}
      testID="toast">
      <Icon
        name={type === 'error' ? 'alert-circle' : 'check-circle'}
        size={18}
        color="onPrimary"
      />
      <Text variant="bodyStrong" color="onPrimary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const renderToast = toast => <ToastMessage {...toast} />;
const TOAST_RENDERERS = {success: renderToast, error: renderToast};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.container,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
  errorToast: {backgroundColor: colors.dangerFill},
  message: {flexShrink: 1},
}));
