import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import AppButton from './AppButton';

/** Buttons side by side, which stack when their labels need the width. The first is primary. */
export default function ButtonRow({ actions }) {
  return (
    <View style={styles.row}>
      {actions.map((action, index) => (
        <AppButton
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          style={styles.button}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
