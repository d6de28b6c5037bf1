import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { toastHidden } from '../store/toastSlice';
import { colors, radii, spacing, TAB_BAR_HEIGHT } from '../theme';
import AppText from './AppText';

const DURATION_MS = 5000;

function ToastMessage({ message, isVisible }) {
  const dispatch = useDispatch();
  useAnnouncement(isVisible ? message : null);

  return (
    <Snackbar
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

export default function Toast() {
  const { message, isVisible, showCount } = useSelector((state) => state.toast);
  // The key restarts the timer and the announcement, even for a repeated message.
  return <ToastMessage key={showCount} message={message} isVisible={isVisible} />;
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_HEIGHT + spacing.sm, maxWidth: 480, alignSelf: 'center' },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.field },
});
