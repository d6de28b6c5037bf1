import { StyleSheet, View } from 'react-native';

import { getTint, radii, spacing } from '../theme';
import AppText from './AppText';

export default function Badge({ label, color }) {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs - 1,
    borderRadius: radii.field,
  },
});
