import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';
import AppText from './AppText';

export default function ScreenTitle({ title, subtitle }) {
  return (
    <View style={styles.container}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="secondary" color={colors.secondaryText}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: 2 },
});
