import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Icon from './Icon';
import IconButton from './IconButton';

/** A lone action that has an icon is shown as that icon, to leave more of the map in view. */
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
  const iconAction = actions.length === 1 && actions[0].icon ? actions[0] : null;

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
        {iconAction && (
          <IconButton {...iconAction} color={colors.onAccent} style={styles.iconAction} />
        )}
      </View>
      {actions.length > 0 && !iconAction && <ButtonRow actions={actions} />}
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
  iconAction: { alignSelf: 'center', backgroundColor: colors.accent },
});
