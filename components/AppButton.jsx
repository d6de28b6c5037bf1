import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, getTint, radii, spacing, TOUCH_TARGET } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: colors.onAccent },
  secondary: { backgroundColor: colors.outline, color: colors.text },
  light: { backgroundColor: colors.text, color: colors.background },
  positive: { backgroundColor: getTint(colors.high), color: colors.high },
  destructive: { backgroundColor: colors.destructive, color: colors.onAccent },
  text: { backgroundColor: 'transparent', color: colors.text },
};

/** A pill button. Unlike Paper's Button, its label wraps at large text sizes. */
export default function AppButton({
  label,
  icon,
  variant = 'primary',
  isLoading,
  style,
  ...props
}) {
  const { backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={[styles.button, { backgroundColor }, style]}
      contentStyle={styles.content}
      {...props}
    >
      {isLoading && <ActivityIndicator size={18} color={color} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill },
  content: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
