import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import IconButton from './IconButton';

export default function BackBar({ icon = 'chevron-back', label = 'Back' }) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon={icon} label={label} onPress={() => navigation.goBack()} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
