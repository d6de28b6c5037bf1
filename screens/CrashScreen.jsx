import { ScrollView, StyleSheet } from 'react-native';

import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import { useServices } from '../hooks/useServices';

export default function CrashScreen() {
  const { restartApp } = useServices();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct-outline"
          message="DumpScout hit a problem"
          detail="Your reports and saved stations are safe. Restart the app to carry on."
          actions={[{ label: 'Restart', icon: 'refresh', onPress: () => restartApp() }]}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
