import {View} from 'react-native';

import {createStyles, radii} from '../theme';
import {Text} from './Text';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({count}) {
  const styles = useStyles();
  if (!count) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text variant="tabLabel" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
