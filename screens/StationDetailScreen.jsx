import { useCallback, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import BackBar from '../components/BackBar';
import AboutStation from '../components/detail/AboutStation';
import Alternative from '../components/detail/Alternative';
import DetailBar from '../components/detail/DetailBar';
import DetailMap from '../components/detail/DetailMap';
import FactGrid from '../components/detail/FactGrid';
import FeedbackCard from '../components/detail/FeedbackCard';
import OpenReports from '../components/detail/OpenReports';
import ScoreCard from '../components/detail/ScoreCard';
import StationActions from '../components/detail/StationActions';
import StationHeading from '../components/detail/StationHeading';
import StationNotices from '../components/detail/StationNotices';
import EmptyState from '../components/EmptyState';
import PullToRefresh from '../components/PullToRefresh';
import Screen from '../components/Screen';
import { useRefreshOnFocus } from '../hooks/useRefreshOnFocus';
import { refreshStation } from '../store/searchThunks';
import { selectStationResult } from '../store/selectors';
import { MAX_CONTENT_WIDTH, spacing } from '../theme';

export default function StationDetailScreen({ route }) {
  const { stationId } = route.params;
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const result = useSelector((state) => selectStationResult(state, stationId));
  const { status, refresh } = useRefreshOnFocus(
    useCallback(() => dispatch(refreshStation(stationId)), [dispatch, stationId]),
  );
  const scrollRef = useRef(null);
  const revealScore = () => scrollRef.current?.scrollTo({ y: 0, animated: false });
  const [scrollY] = useState(() => new Animated.Value(0));
  const trackScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
    useNativeDriver: true,
  });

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
      <DetailBar title={station.title} scrollY={scrollY} />
      <Animated.ScrollView
        ref={scrollRef}
        refreshControl={<PullToRefresh onRefresh={refresh} progressViewOffset={insets.top} />}
        onScroll={trackScroll}
        scrollEventThrottle={16}
      >
        <DetailMap station={station} reliability={reliability} />
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
          <StationHeading result={result} />
          <StationActions station={station} />
          <StationNotices station={station} reliability={reliability} refreshStatus={status} />
          <ScoreCard result={result} />
          <Alternative stationId={stationId} />
          <FactGrid station={station} reliability={reliability} />
          <FeedbackCard station={station} reliability={reliability} onAnswer={revealScore} />
          <OpenReports reports={reliability.openReports} />
          <AboutStation station={station} />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
