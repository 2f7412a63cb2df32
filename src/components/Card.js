import {createContext, useContext} from 'react';
import {View} from 'react-native';

import {CARD_PADDING, createStyles, radii, useTheme} from '../theme';
import {Touchable} from './Touchable';

/** True inside a grid cell, where a card grows to the height of its row. */
export const CardFillContext = createContext(false);

export function Card({onPress, tone, style, ...viewProps}) {
  const styles = useStyles();
  const {tones} = useTheme();
  const fillsCell = useContext(CardFillContext);
  const toneStyle = tone && {
    backgroundColor: tones[tone].tint,
    borderColor: tones[tone].tint,
  };
  const cardStyle = [styles.card, fillsCell && styles.fill, toneStyle, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {
    padding: CARD_PADDING,
    borderRadius: radii.container,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: {flexGrow: 1},
}));
