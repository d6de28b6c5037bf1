import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { toastHidden } from '../store/toastSlice';
import { colors, radii, spacing, TAB_BAR_HEIGHT } from '../theme';
import AppText from './AppText';

const DURATION_MS = 5000;

function ToastMessage({ message, isVisible, bottom }) {
  const dispatch = useDispatch();
  useAnnouncement(isVisible ? message : null);

  return (
    <Snackbar
      visible={isVisible}
      duration={DURATION_MS}
      onDismiss={() => dispatch(toastHidden())}
      accessibilityLiveRegion="none"
      pointerEvents="none"
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.toast}
    >
      <AppText variant="secondaryStrong" color={colors.background}>
        {message}
      </AppText>
    </Snackbar>
  );
}

/** `hasBottomBar` lifts the toast over the tab bar or a form's button. */
export default function Toast({ hasBottomBar }) {
  const { message, isVisible, showCount } = useSelector((state) => state.toast);
  const bottom = spacing.sm + (hasBottomBar ? TAB_BAR_HEIGHT : 0);
  // The key restarts the timer and the announcement, even for a repeated message.
  return <ToastMessage key={showCount} message={message} isVisible={isVisible} bottom={bottom} />;
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: 480, alignSelf: 'center' },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.field },
});
