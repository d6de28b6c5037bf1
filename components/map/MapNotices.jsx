import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { MESSAGES } from '../../helpers/messages';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocationNotice } from '../../hooks/useLocationNotice';
import { useEmptyNotice, useStatusNotice } from '../../hooks/useSearchNotices';
import { selectIsAwaitingArea } from '../../store/selectors';
import { floatingShadow, spacing } from '../../theme';
import AppButton from '../AppButton';
import Banner from '../Banner';
import ProgressPill from '../ProgressPill';

const CONTINENT_HINT = {
  icon: 'compass-outline',
  message: 'Search a town to see its dump stations',
  detail: 'Or move the map to where you’re headed.',
};

function selectProgressText(state) {
  if (state.device.locationStatus === 'locating') return 'Finding your location…';
  return selectIsAwaitingArea(state) ? MESSAGES.findingStations : null;
}

/** At large text sizes the detail is left out: the banner would cover the map, and cannot scroll. */
function MapBanner({ notice }) {
  const detail = useIsLargeText() ? null : notice.detail;
  return <Banner {...notice} detail={detail} style={floatingShadow} />;
}

/** What floats under the filters: "Search this area", progress, and the current notices. */
export default function MapNotices({ isPanned, onSearchHere }) {
  const progressText = useSelector(selectProgressText);
  const hasArea = useSelector((state) => state.search.area !== null);
  const isCleared = useSelector((state) => hasArea && state.search.status === 'idle');
  const statusNotice = useStatusNotice();
  const emptyNotice = useEmptyNotice();
  const locationNotice = useLocationNotice();
  const hint = hasArea || progressText || statusNotice ? null : CONTINENT_HINT;
  // After a pan, the traveler has moved on from the advice about the last search.
  const advice = isPanned ? null : (locationNotice ?? emptyNotice ?? hint);

  return (
    <View style={styles.notices}>
      {(isPanned || isCleared) && (
        <AppButton
          label="Search this area"
          icon="refresh"
          variant="light"
          style={styles.pill}
          onPress={onSearchHere}
        />
      )}
      {progressText && <ProgressPill text={progressText} style={floatingShadow} />}
      {statusNotice && <MapBanner notice={statusNotice} />}
      {advice && <MapBanner notice={advice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, marginHorizontal: spacing.lg, pointerEvents: 'box-none' },
  pill: { alignSelf: 'center', ...floatingShadow },
});
