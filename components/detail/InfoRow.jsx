import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

export default function InfoRow({ icon, label, value }) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} color={colors.accent} />
      <View style={styles.texts}>
        <AppText variant="caption" color={colors.secondaryText}>
          {label}
        </AppText>
        <AppText selectable color={value ? colors.text : colors.secondaryText}>
          {value ?? 'Not listed'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
