import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, floatingShadow, radii, spacing, typography } from '../theme';

const VISIBLE_DURATION_MS = 4000;

function describeRequest({ type, url, message }) {
  if (type === 'url') return `A phone would open ${url}`;
  if (type === 'share') return `A phone would share: ${message}`;
  return 'A phone would open its settings';
}

export default function LinkNotice({ linking }) {
  const [request, setRequest] = useState(null);

  useEffect(() => linking.subscribe(setRequest), [linking]);

  useEffect(() => {
    const timerId = setTimeout(() => setRequest(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [request]);

  return (
    request && (
      <Text testID="link-notice" numberOfLines={4} style={styles.notice}>
        {describeRequest(request)}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    ...typography.caption,
    ...floatingShadow,
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.text,
    color: colors.background,
    pointerEvents: 'none',
  },
});
