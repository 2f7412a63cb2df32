import {useNavigation, usePreventRemove} from '@react-navigation/native';

import {DiscardSheet} from '../sheets/DiscardSheet';
import {useSheet} from '../sheets/useSheet';

/** While `enabled`, asks before the header, Android's back button or the iOS swipe leaves the screen. */
export function DiscardGuard({enabled, canLeave}) {
  const navigation = useNavigation();
  const sheet = useSheet();

  usePreventRemove(enabled, ({data}) => {
    if (canLeave?.()) {
      navigation.dispatch(data.action);
    } else {
      sheet.open(data.action);
    }
  });

  return (
    <DiscardSheet
      {...sheet.props}
      onDiscard={() => navigation.dispatch(sheet.payload)}
    />
  );
}
