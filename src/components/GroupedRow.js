import {View} from 'react-native';
import {Divider} from 'react-native-paper';

import {createStyles, radii, spacing} from '../theme';

/** One row's slice of a container, so that a virtualized list can draw the container too. */
export function GroupedRow({isFirst, isLast, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {isFirst ? null : <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.container,
    borderTopRightRadius: radii.container,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.container,
    borderBottomRightRadius: radii.container,
  },
  divider: {marginLeft: spacing.lg},
}));
