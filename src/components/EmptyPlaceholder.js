import {View} from 'react-native';

import {createStyles, radii, spacing} from '../theme';
import {Button} from './Button';
import {Card} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';

/** `action` holds Button props. `plain` omits the card, for use inside a sheet or another card. */
export function EmptyPlaceholder({
  icon,
  title,
  message,
  action,
  plain = false,
}) {
  const styles = useStyles();
  const Container = plain ? View : Card;
  return (
    <Container style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} color="accent" />
      </View>
      <Text variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action ? (
        <View style={styles.action}>
          <Button compact {...action} />
        </View>
      ) : null}
    </Container>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {alignItems: 'center', gap: spacing.xs, padding: spacing.xl},
  iconCircle: {
    width: 44,
    height: 44,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  action: {minWidth: 180, maxWidth: '100%', marginTop: spacing.md},
}));
