import {StyleSheet, View} from 'react-native';

import {fonts, radii, useTheme} from '../theme';
import {Text} from './Text';

const DIAMETERS = {small: 28, medium: 32, large: 44, xlarge: 64};
const FONT_SIZE_RATIO = 0.38;

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords =
    words.length > 1 ? [words[0], words[words.length - 1]] : words;
  // Array.from splits by code point, which keeps a surrogate pair whole.
  return outerWords
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function sumCodePoints(name) {
  return Array.from(name).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
}

/** Initials on a color derived from `name`. Screen readers skip it, so the text beside it must give the name. */
export function MemberAvatar({name, size = 'medium'}) {
  const {avatarTones} = useTheme();
  const {color, tint} = avatarTones[sumCodePoints(name) % avatarTones.length];
  const diameter = DIAMETERS[size];
  const fontSize = Math.round(diameter * FONT_SIZE_RATIO);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: diameter, height: diameter, backgroundColor: tint},
      ]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, {color, fontSize, lineHeight: diameter}]}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  initials: {fontFamily: fonts.semiBold},
});
