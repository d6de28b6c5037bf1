import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" color={colors.destructive} />
      <AppText variant="secondaryStrong" color={colors.destructive} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
