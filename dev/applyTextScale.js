import { Dimensions } from 'react-native';

import { maxFontScales, typography } from '../theme';
import { readScenario } from './scenario';

// A browser has no system text size, so this scales the type tokens as a phone would scale the
// text. It has to run before any style sheet reads them.
const { textScale } = readScenario(window.location);

for (const [variant, style] of Object.entries(typography)) {
  const scale = Math.min(textScale, maxFontScales[variant] ?? Infinity);
  style.fontSize *= scale;
  style.lineHeight *= scale;
}

function setFontScale() {
  Dimensions.get('window').fontScale = textScale;
}

setFontScale();
Dimensions.addEventListener('change', setFontScale);
