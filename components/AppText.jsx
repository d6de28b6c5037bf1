import { Text } from 'react-native-paper';

import { colors, typography } from '../theme';

export default function AppText({ variant = 'body', color = colors.text, style, ...textProps }) {
  return <Text style={[typography[variant], { color }, style]} {...textProps} />;
}
