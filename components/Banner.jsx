import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Icon from './Icon';

export default function Banner({
  icon,
  message,
  detail,
  actions = [],
  color = colors.accent,
  isSilent,
  style,
}) {
  useAnnouncement(isSilent ? null : message);
  return (
    <View style={[styles.banner, style]}>
      <View style={styles.row}>
        <Icon name={icon} color={color} />
        <View style={styles.texts}>
          <AppText variant="secondaryStrong">{message}</AppText>
          {detail && (
            <AppText variant="secondary" color={colors.secondaryText}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {actions.length > 0 && <ButtonRow actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
