import {createContext, useContext} from 'react';
import {View} from 'react-native';

import {createStyles, spacing} from '../theme';
import {useFooterLayout} from './footerHeight';

/** The height of the home indicator under the content; 0 when a tab bar or footer covers it. */
export const BottomInsetContext = createContext(0);

export function ScreenFooter({children}) {
  const styles = useStyles();
  const bottomInset = useContext(BottomInsetContext);
  const handleLayout = useFooterLayout();
  return (
    <View
      testID="screen-footer"
      onLayout={handleLayout}
      style={[styles.footer, {paddingBottom: spacing.md + bottomInset}]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
