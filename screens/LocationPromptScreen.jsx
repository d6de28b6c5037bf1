import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppButton from '../components/AppButton';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Icon from '../components/Icon';
import ScreenTitle from '../components/ScreenTitle';
import DuskScene from '../components/welcome/DuskScene';
import { useLocationPrompt } from '../hooks/useLocationPrompt';
import { colors, spacing } from '../theme';

const EXPLANATIONS = {
  prompt:
    'Share your location to see the closest stations first. You can always search by town instead.',
  blocked:
    'Location is off for DumpScout. Allow it in your phone’s settings, or search by town instead.',
  services_off:
    'Location is turned off on this phone. Turn it on in settings, or search by town instead.',
};

export default function LocationPromptScreen() {
  const insets = useSafeAreaInsets();
  const { step, isAsking, allowLocation, openSettings, closePrompt } = useLocationPrompt();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      <DuskScene />
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        <View style={styles.titles}>
          <AppText variant="subheading" color={colors.accent}>
            DumpScout
          </AppText>
          <ScreenTitle title="Find a dump station that works" />
        </View>
        <Card>
          <View style={styles.explanation}>
            <Icon name="location-outline" size={28} color={colors.accent} />
            <AppText style={styles.explanationText}>{EXPLANATIONS[step]}</AppText>
          </View>
          <View style={styles.buttons}>
            {step === 'prompt' ? (
              <AppButton label="Allow location" isLoading={isAsking} onPress={allowLocation} />
            ) : (
              <AppButton label="Open settings" onPress={openSettings} />
            )}
            <AppButton label="Not now" variant="text" onPress={closePrompt} />
          </View>
        </Card>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  titles: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  explanation: { flexDirection: 'row', gap: spacing.md },
  explanationText: { flex: 1 },
  buttons: { gap: spacing.xs, marginTop: spacing.xs },
});
