import {Pressable, StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {useTheme} from '../theme';

/**
 * A button with pressed feedback: a highlight, or with `feedback="opacity"` a fade, which suits
 * controls whose touch area is larger than their visible shape.
 */
export function Touchable({
  feedback = 'highlight',
  style,
  children,
  ...pressableProps
}) {
  const {colors} = useTheme();
  if (feedback === 'opacity') {
    return (
      <Pressable
        role="button"
        style={({pressed}) => [style, pressed && styles.faded]}
        {...pressableProps}>
        {children}
      </Pressable>
    );
  }
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={style}
      {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  faded: {opacity: 0.55},
});
