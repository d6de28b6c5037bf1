import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Platform, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { describePin } from '../../helpers/labels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { openDirections } from '../../store/linkThunks';
import { radii, spacing } from '../../theme';
import BottomCard from '../BottomCard';
import ButtonRow from '../ButtonRow';
import StationSummary from '../station/StationSummary';

export default function StationCard({ result, isOpen, onDismiss, onLayout }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  // A visible card takes Android's back button, even from a screen pushed over the map.
  const isVisible = useIsFocused() && isOpen;
  useAnnouncement(isVisible ? `Selected ${describePin(result)}` : null);

  const openDetail = () => navigation.navigate('StationDetail', { stationId: result.station.id });
  const startDirections = () => dispatch(openDirections(result.station, Platform.OS));

  return (
    <BottomCard isVisible={isVisible} onDismiss={onDismiss} onLayout={onLayout}>
      <StationSummary result={result} style={styles.summary} onPress={openDetail} />
      <ButtonRow
        actions={[
          { label: 'Directions', icon: 'navigate', onPress: startDirections },
          { label: 'Details', onPress: openDetail },
        ]}
      />
    </BottomCard>
  );
}

const styles = StyleSheet.create({
  // The summary has padding of its own, and is pressable up to the card's edges.
  summary: { margin: -spacing.lg, borderRadius: radii.card },
});
