import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, spacing} from '../theme';
import {FieldScrollView} from './FieldScrollView';
import {OfflineBanner} from './OfflineBanner';
import {BottomInsetContext, ScreenFooter} from './ScreenFooter';
import {ScreenHeader} from './ScreenHeader';
import {useRefreshControl} from './useRefreshControl';

/**
 * The frame of every screen. `variant` is 'stack', 'tab', or 'plain' (no header). `query` adds pull
 * to refresh. `scroll={false}` leaves scrolling and padding to the children, as a PagedList needs.
 * `tabs` is pinned above the children, so it keeps a screen reader's focus when it replaces them.
 */
export function ScreenLayout({
  variant = 'stack',
  scroll = true,
  query,
  tabs,
  footer,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query);
  const bottomInset = variant === 'tab' ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    // The keyboard covers the home indicator, so the offset takes that inset back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      {variant === 'plain' ? (
        <View style={{height: insets.top}} />
      ) : (
        <>
          <ScreenHeader isTab={variant === 'tab'} {...headerProps} />
          <OfflineBanner fetchedAt={query?.fulfilledTimeStamp} />
        </>
      )}
      {tabs ? <View style={styles.tabs}>{tabs}</View> : null}
      <BottomInsetContext.Provider value={contentInset}>
        {scroll ? (
          <FieldScrollView
            refreshControl={refreshControl}
            contentStyle={{paddingBottom: spacing.xl + contentInset}}>
            {children}
          </FieldScrollView>
        ) : (
          <View style={styles.content}>{children}</View>
        )}
      </BottomInsetContext.Provider>
      {footer ? (
        <BottomInsetContext.Provider value={bottomInset}>
          <ScreenFooter>{footer}</ScreenFooter>
        </BottomInsetContext.Provider>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  // The bottom padding overlaps the content's top padding, and hides the rows that scroll under it.
  tabs: {
    zIndex: 1,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    marginBottom: -spacing.sm,
    backgroundColor: colors.background,
  },
  content: {flex: 1},
}));
