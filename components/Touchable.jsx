import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../theme';

// In the foreground, the ripple shows over a filled surface and is clipped to its corners.
const ANDROID_RIPPLE = { color: colors.pressed, foreground: true };

/** A pressable surface with pressed feedback. `style` shapes it; `contentStyle` lays out children. */
export default function Touchable({ role = 'button', style, contentStyle, children, ...props }) {
  return (
    <TouchableRipple
      role={role}
      rippleColor={colors.pressed}
      background={ANDROID_RIPPLE}
      style={[styles.surface, style]}
      {...props}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  content: { flexGrow: 1 },
});
