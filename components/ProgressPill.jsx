import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, radii, spacing } from '../theme';
import AppText from './AppText';

export default function ProgressPill({ text, style }) {
  return (
    <View accessible role="progressbar" aria-label={text} style={[styles.pill, style]}>
      <ActivityIndicator size={18} />
      <AppText variant="secondaryStrong" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
});
