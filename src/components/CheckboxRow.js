import {View} from 'react-native';

import {createStyles, radii} from '../theme';
import {Icon} from './Icon';
import {ListItem} from './ListItem';

export function CheckboxRow({
  label,
  hint,
  hintColor,
  value,
  onValueChange,
  ...itemProps
}) {
  const styles = useStyles();
  return (
    <ListItem
      title={label}
      titleLines={0}
      subtitle={hint}
      subtitleColor={hintColor}
      chevron={false}
      onPress={() => onValueChange(!value)}
      touchableProps={{role: 'checkbox', 'aria-checked': Boolean(value)}}
      leading={
        <View style={[styles.box, value && styles.checkedBox]}>
          {value ? <Icon name="check" size={15} color="onPrimary" /> : null}
        </View>
      }
      {...itemProps}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  checkedBox: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
