import { FlashList } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { reloadSearch } from '../../store/searchThunks';
import { selectArea, selectSortedResults } from '../../store/selectors';
import PullToRefresh from '../PullToRefresh';
import ListHeader from './ListHeader';
import ListPlaceholder from './ListPlaceholder';
import StationRow from './StationRow';

// By default, FlashList scrolls to follow a visible row when the order changes.
const FIXED_SCROLL_POSITION = { disabled: true };

function StationList({ selectedStationId, onStationPress }) {
  const dispatch = useDispatch();
  const results = useSelector(selectSortedResults);
  const area = useSelector(selectArea);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [area]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ station }) => station.id}
      renderItem={({ item }) => (
        <StationRow
          {...item}
          isSelected={item.station.id === selectedStationId}
          onPress={onStationPress}
        />
      )}
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={ListPlaceholder}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      refreshControl={<PullToRefresh onRefresh={() => dispatch(reloadSearch())} />}
    />
  );
}

export default memo(StationList);
