import { StyleSheet, View } from 'react-native';

import { joinPhrases } from '../helpers/text';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Badge from './Badge';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row that opens something: an icon, a label, and its current `value` or a `badge`. */
export default function ListRow({ icon, label, value, badge, isDestructive, style, onPress }) {
  return (
    <Touchable
      aria-label={joinPhrases([label, value, badge], ', ')}
      style={style}
      contentStyle={styles.row}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={isDestructive ? colors.destructive : colors.accent} />
      <View style={styles.texts}>
        <AppText color={isDestructive ? colors.destructive : colors.text} style={styles.text}>
          {label}
        </AppText>
        {value && (
          <AppText variant="secondary" color={colors.secondaryText} style={styles.text}>
            {value}
          </AppText>
        )}
        {badge && <Badge label={badge} color={colors.accent} />}
      </View>
      {!isDestructive && <Icon name="chevron-forward" size={18} color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
