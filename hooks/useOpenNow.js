import { shallowEqual, useSelector } from 'react-redux';

import { getOpenNow } from '../helpers/openNow';
import { selectNow } from '../store/selectors';

/** Re-renders only when the text changes, not on every tick of the clock. */
export function useOpenNow({ station, reliability }) {
  return useSelector(
    (state) => getOpenNow(station, reliability.status, selectNow(state)),
    shallowEqual,
  );
}
