import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { describeSearch } from '../../helpers/labels';
import { MESSAGES } from '../../helpers/messages';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useStatusNotice } from '../../hooks/useSearchNotices';
import {
  selectArea,
  selectDistanceOrigin,
  selectHasAreaData,
  selectIsAwaitingArea,
  selectKnownMatchCount,
  selectMatchCount,
  selectUnits,
} from '../../store/selectors';
import { spacing } from '../../theme';
import Banner from '../Banner';
import IconButton from '../IconButton';
import ProgressPill from '../ProgressPill';
import ScreenTitle from '../ScreenTitle';
import FilterChips from '../search/FilterChips';
import SortToggle from './SortToggle';

function selectSubtitle(state) {
  const area = selectArea(state);
  if (!area || state.search.status === 'idle') return null;
  return describeSearch({
    area,
    origin: selectDistanceOrigin(state),
    matchCount: selectKnownMatchCount(state),
    units: selectUnits(state),
  });
}

/** On a tablet, the map beside the list has the search bar, the filters and the banner. */
export default function ListHeader() {
  const navigation = useNavigation();
  const isPhone = !useIsTablet();
  const subtitle = useSelector(selectSubtitle);
  const hasAreaData = useSelector(selectHasAreaData);
  const hasPartialRows = useSelector(
    (state) => selectIsAwaitingArea(state) && selectMatchCount(state) > 0,
  );
  const statusNotice = useStatusNotice();

  return (
    <View style={styles.header}>
      <View style={[styles.inset, styles.titleRow]}>
        <ScreenTitle title="Stations" subtitle={subtitle} />
        {isPhone && (
          <IconButton
            icon="search-outline"
            label="Search a town"
            onPress={() => navigation.navigate('PlaceSearch')}
          />
        )}
      </View>
      <View style={styles.inset}>
        <SortToggle />
      </View>
      {isPhone && <FilterChips />}
      {isPhone && hasPartialRows && <ProgressPill text={MESSAGES.findingStations} />}
      {isPhone && hasAreaData && statusNotice && (
        <Banner {...statusNotice} isSilent style={styles.inset} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  inset: { marginHorizontal: spacing.lg },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
