import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { toastHidden } from '../store/toastSlice';
import { colors, radii, spacing, TAB_BAR_HEIGHT } from '../theme';
import AppText from './AppText';

const DURATION_MS = 5000;

export default function Toast() {
  const dispatch = useDispatch();
  const { message, isVisible, showCount } = useSelector((state) => state.toast);
  useAnnouncement(isVisible ? message : null);

  return (
    // The key restarts the timer when a message replaces one that is still showing.
    <Snackbar
      key={showCount}
      visible={isVisible}
      duration={DURATION_MS}
      onDismiss={() => dispatch(toastHidden())}
      accessibilityLiveRegion="none"
      pointerEvents="none"
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <AppText variant="secondaryStrong" color={colors.background}>
        {message}
      </AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT + spacing.sm, maxWidth: 480, alignSelf: 'center' },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.field },
});
