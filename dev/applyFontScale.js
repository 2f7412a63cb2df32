// Stands in for the phone's text size setting, which react-native-web fixes at 1.
// It must run before any module creates its styles. It ignores `maxFontSizeMultiplier`.
import {Dimensions} from 'react-native';

import {typography} from '../src/theme/tokens';

const fontScale = window.crewlineFontScale ?? 1;

for (const style of Object.values(typography)) {
  style.fontSize *= fontScale;
  style.lineHeight *= fontScale;
}

function setWindowFontScale() {
  Dimensions.get('window').fontScale = fontScale;
}

setWindowFontScale();
Dimensions.addEventListener('change', setWindowFontScale);
