import { Text } from 'react-native-paper';

import { colors, maxFontScales, typography } from '../theme';

export default function AppText({ variant = 'body', color = colors.text, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color }, style]}
      {...textProps}
    />
  );
}
