import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { getWebsiteUrl } from '../../helpers/links';
import { getDialablePhone } from '../../helpers/phone';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { openDialer, openDirections, openShareSheet, openWebsite } from '../../store/linkThunks';
import { colors, radii, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

function ActionTile({ icon, label, isPrimary, onPress }) {
  const isLargeText = useIsLargeText();
  const color = isPrimary ? colors.onAccent : colors.text;
  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, isPrimary && styles.primaryTile, isLargeText && styles.halfRowTile]}
      contentStyle={styles.content}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export default function StationActions({ station }) {
  const dispatch = useDispatch();
  const phone = getDialablePhone(station);
  const websiteUrl = getWebsiteUrl(station);

  return (
    <View style={styles.row}>
      <ActionTile
        icon="navigate"
        label="Directions"
        isPrimary
        onPress={() => dispatch(openDirections(station, Platform.OS))}
      />
      {phone && (
        <ActionTile icon="call-outline" label="Call" onPress={() => dispatch(openDialer(phone))} />
      )}
      {websiteUrl && (
        <ActionTile
          icon="globe-outline"
          label="Website"
          onPress={() => dispatch(openWebsite(websiteUrl))}
        />
      )}
      <ActionTile
        icon="share-outline"
        label="Share"
        onPress={() => dispatch(openShareSheet(station))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 58,
    borderRadius: radii.field + 4,
    backgroundColor: colors.surface,
  },
  primaryTile: { flexGrow: 2, flexBasis: 78, backgroundColor: colors.accent },
  halfRowTile: { flexGrow: 1, flexBasis: '45%' },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,

    paddingVertical: spacing.md,
  },
});
