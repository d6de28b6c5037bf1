import { useDispatch, useSelector } from 'react-redux';

import { getWidenedRadius, MAX_RADIUS_MILES } from '../helpers/area';
import { formatSavedTime } from '../helpers/dates';
import { formatRadius } from '../helpers/distance';
import { MESSAGES } from '../helpers/messages';
import { filtersCleared } from '../store/searchSlice';
import { reloadSearch, widenSearch } from '../store/searchThunks';
import {
  selectArea,
  selectHasActiveFilters,
  selectIsEmpty,
  selectIsSavedDataFresh,
  selectNow,
  selectSavedTime,
  selectSearchStatus,
  selectUnits,
} from '../store/selectors';

// A notice is `{icon, message, detail, actions}`: the props of both Banner and EmptyState.

function selectSavedDataText(state) {
  const savedTime = selectSavedTime(state);
  return savedTime && `showing saved data from ${formatSavedTime(savedTime, selectNow(state))}`;
}

/** Returns the notice about coverage, the connection or the data's age, or null. */
export function useStatusNotice() {
  const dispatch = useDispatch();
  const status = useSelector(selectSearchStatus);
  const savedDataText = useSelector(selectSavedDataText);
  const isSavedDataFresh = useSelector(selectIsSavedDataFresh);
  const canRetry = useSelector((state) => state.device.isOnline && state.search.area !== null);
  const actions = canRetry
    ? [{ label: 'Try again', icon: 'refresh', onPress: () => dispatch(reloadSearch()) }]
    : [];

  if (status === 'outside_coverage') {
    const detail = 'Search a town or move the map to either country.';
    return { icon: 'earth-outline', message: MESSAGES.outsideCoverage, detail };
  }
  if (status === 'offline' && savedDataText) {
    return { icon: 'cloud-offline-outline', message: `Offline: ${savedDataText}` };
  }
  if (status === 'offline') {
    const detail = 'Stations will load once you’re connected.';
    return { icon: 'cloud-offline-outline', message: MESSAGES.noSavedStations, detail, actions };
  }
  if (status === 'busy') {
    const detail = savedDataText && `For now, ${savedDataText}.`;
    return { icon: 'hourglass-outline', message: MESSAGES.busy, detail, actions };
  }
  if (status === 'loading' && savedDataText && !isSavedDataFresh) {
    return { icon: 'time-outline', message: `Updating: ${savedDataText}` };
  }
  return null;
}

/** Returns the notice for a search with no results, or null. */
export function useEmptyNotice() {
  const dispatch = useDispatch();
  const isEmpty = useSelector(selectIsEmpty);
  const area = useSelector(selectArea);
  const units = useSelector(selectUnits);
  const hasActiveFilters = useSelector(selectHasActiveFilters);
  if (!isEmpty) return null;

  const icon = 'trail-sign-outline';
  const filterActions = hasActiveFilters
    ? [{ label: 'Clear filters', onPress: () => dispatch(filtersCleared()) }]
    : [];

  if (area.radiusMiles >= MAX_RADIUS_MILES) {
    return {
      icon,
      message: `No stations found within ${formatRadius(MAX_RADIUS_MILES, units)}.`,
      detail: 'That’s the widest search. Try a town farther along your route.',
      actions: filterActions,
    };
  }
  const widenAction = {
    label: `Widen to ${formatRadius(getWidenedRadius(area), units)}`,
    onPress: () => dispatch(widenSearch()),
  };
  return {
    icon,
    message: 'No stations found here. Widen the area or clear filters.',
    actions: [widenAction, ...filterActions],
  };
}
