import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { colors, radii, TOUCH_TARGET } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, isLoading, style, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, style]}
      contentStyle={styles.content}
      onPress={onPress}
    >
      {isLoading ? <ActivityIndicator size={20} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  content: { alignItems: 'center', justifyContent: 'center' },
});
