import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {useTheme} from '../theme';

const DOT_POSITIONS = [10, 16, 22];

export function Logo({size = 26}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Rect width={32} height={32} rx={8} fill={colors.primary} />
        {DOT_POSITIONS.map(y => (
          <Circle key={y} cx={8.5} cy={y} r={2} fill={colors.onPrimary} />
        ))}
        <Path
          d="M14 10h10M14 16h6M14 22h8.5"
          stroke={colors.onPrimary}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
