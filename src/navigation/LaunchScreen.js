import {View} from 'react-native';

import {Logo} from '../components';
import {createStyles} from '../theme';

/** Continues the native launch screen while the session and the cache are restored. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo size={72} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
