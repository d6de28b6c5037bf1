import { LinearGradient } from 'expo-linear-gradient';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import BackBar from '../components/BackBar';
import AboutStation from '../components/detail/AboutStation';
import Alternative from '../components/detail/Alternative';
import DetailMap from '../components/detail/DetailMap';
import FactGrid from '../components/detail/FactGrid';
import FeedbackCard from '../components/detail/FeedbackCard';
import OpenReports from '../components/detail/OpenReports';
import ScoreCard from '../components/detail/ScoreCard';
import StationActions from '../components/detail/StationActions';
import StationHeading from '../components/detail/StationHeading';
import StationNotices from '../components/detail/StationNotices';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import PullToRefresh from '../components/PullToRefresh';
import Screen from '../components/Screen';
import { useRefreshOnFocus } from '../hooks/useRefreshOnFocus';
import { refreshStation } from '../store/searchThunks';
import { selectStationResult } from '../store/selectors';
import { colors, floatingShadow, MAX_CONTENT_WIDTH, spacing } from '../theme';

const STATUS_BAR_SCRIM = [colors.background, `${colors.background}00`];

export default function StationDetailScreen({ navigation, route }) {
  const { stationId } = route.params;
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const result = useSelector((state) => selectStationResult(state, stationId));
  const { status, refresh } = useRefreshOnFocus(
    useCallback(() => dispatch(refreshStation(stationId)), [dispatch, stationId]),
  );

  if (!result) {
    return (
      <Screen>
        <BackBar />
        <EmptyState
          icon="trail-sign-outline"
          message="This station is no longer listed"
          detail="Go back to see the others nearby."
        />
      </Screen>
    );
  }

  const { station, reliability } = result;
  return (
    <View style={styles.screen}>
      <IconButton
        icon="chevron-back"
        label="Back"
        style={[
          styles.backButton,
          { top: insets.top + spacing.sm, left: insets.left + spacing.lg },
        ]}
        onPress={() => navigation.goBack()}
      />
      <ScrollView refreshControl={<PullToRefresh onRefresh={refresh} />}>
        <DetailMap station={station} reliability={reliability} />
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
          <StationHeading result={result} />
          <StationActions station={station} />
          <StationNotices station={station} reliability={reliability} refreshStatus={status} />
          <ScoreCard result={result} />
          <Alternative stationId={stationId} />
          <FactGrid station={station} reliability={reliability} />
          <FeedbackCard station={station} />
          <OpenReports reports={reliability.openReports} />
          <AboutStation station={station} />
        </View>
      </ScrollView>
      <LinearGradient
        colors={STATUS_BAR_SCRIM}
        locations={[0.6, 1]}
        style={[styles.scrim, { height: insets.top }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: {
    position: 'absolute',
    zIndex: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    ...floatingShadow,
  },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  scrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
