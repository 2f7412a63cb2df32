import {View} from 'react-native';

import {spacing} from '../theme';

/** A column whose `gap` is a key of `spacing`. */
export function Stack({gap = 'lg', style, ...viewProps}) {
  return <View style={[{gap: spacing[gap]}, style]} {...viewProps} />;
}
