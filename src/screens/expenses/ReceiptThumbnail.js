import {Image, View} from 'react-native';

import {Icon} from '../../components';
import {useImageSource} from '../../store';
import {createStyles, radii} from '../../theme';

export function ReceiptThumbnail({receipt}) {
  const styles = useStyles();
  const {source: storedSource} = useImageSource(receipt.url);
  const source = receipt.file ? {uri: receipt.file.uri} : storedSource;
  return (
    <View aria-hidden style={styles.frame}>
      {source ? (
        <Image source={source} resizeMode="cover" style={styles.image} />
      ) : (
        <Icon name="image" color="textTertiary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  frame: {
    width: 56,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  image: {width: '100%', height: '100%'},
}));
