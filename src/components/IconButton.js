import {isValidElement} from 'react';
import {View} from 'react-native';

import {createStyles, DISABLED_OPACITY, MIN_TOUCH_SIZE, radii} from '../theme';
import {CountBadge} from './CountBadge';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {useOnlinePress} from './useOnlinePress';

/** `icon` is a Feather name or an element. `label` is the accessible name, and should include `badgeCount`. */
export function IconButton({
  icon,
  label,
  onPress,
  size = 22,
  color = 'text',
  badgeCount = 0,
  active,
  filled,
  disabled,
  onlineOnly,
}) {
  const styles = useStyles();
  const {isBlocked, pressProps} = useOnlinePress({onPress, onlineOnly});
  const unfilledColor = active ? 'accent' : color;
  return (
    <View style={(disabled || isBlocked) && styles.disabled}>
      <Touchable
        aria-label={label}
        disabled={disabled}
        style={[
          styles.button,
          active && styles.active,
          filled && styles.filled,
        ]}
        {...pressProps}>
        {isValidElement(icon) ? (
          icon
        ) : (
          <Icon
            name={icon}
            size={size}
            color={filled ? 'onPrimary' : unfilledColor}
          />
        )}
      </Touchable>
      <View aria-hidden style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  active: {backgroundColor: colors.accentTint},
  filled: {backgroundColor: colors.primary},
  disabled: {opacity: DISABLED_OPACITY},
  badge: {position: 'absolute', top: 3, right: 2, pointerEvents: 'none'},
}));
