import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyPlaceholder} from '../components';
import {createStyles, spacing} from '../theme';

/**
 * Catches a rendering error, which would close a release build, and offers to start again at Home.
 * `children` is a function of `isRestart`, which is true from then on.
 */
export class CrashBoundary extends Component {
  state = {hasCrashed: false, isRestart: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    if (this.state.hasCrashed) {
      return (
        <CrashScreen
          onRestart={() => this.setState({hasCrashed: false, isRestart: true})}
        />
      );
    }
    return this.props.children(this.state.isRestart);
  }
}

function CrashScreen({onRestart}) {
  const {t} = useTranslation('navigation');
  const styles = useStyles();
  return (
    <View testID="crash-screen" style={styles.screen}>
      <EmptyPlaceholder
        plain
        icon="alert-triangle"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('crash.restart'), onPress: onRestart}}
      />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
}));
