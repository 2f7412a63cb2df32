import Feather from '@react-native-vector-icons/feather/static';

import {useTheme} from '../theme';

/** A decorative Feather icon: the control or text beside it carries the accessible name. */
export function Icon({name, size = 20, color = 'textSecondary', style}) {
  const {colors} = useTheme();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
