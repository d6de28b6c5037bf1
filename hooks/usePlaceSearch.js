import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';

import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '../helpers/places';
import { cleanText, countCharacters } from '../helpers/text';
import { fetchPlaces } from '../store/placeThunks';

const DEBOUNCE_MS = 250;

function getQueryProblem(query) {
  const characterCount = countCharacters(query);
  if (characterCount < MIN_QUERY_LENGTH) return 'too_short';
  return characterCount > MAX_QUERY_LENGTH ? 'too_long' : null;
}

/**
 * Returns suggestions for `text`. `status` is `too_short`, `too_long` or a search status. While
 * `loading`, `places` holds the previous suggestions.
 */
export function usePlaceSearch(text) {
  const dispatch = useDispatch();
  const isOffline = useSelector((state) => state.device.isOnline === false);
  const query = cleanText(text);
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const [retryCount, setRetryCount] = useState(0);
  const [reply, setReply] = useState(null);

  useEffect(() => {
    if (isOffline || getQueryProblem(debouncedQuery)) return undefined;
    let isStale = false;
    dispatch(fetchPlaces(debouncedQuery)).then((result) => {
      if (!isStale) setReply({ ...result, query: debouncedQuery, retryCount });
    });
    return () => {
      isStale = true;
    };
  }, [debouncedQuery, dispatch, isOffline, retryCount]);

  const retrySearch = () => setRetryCount(retryCount + 1);
  const localStatus = isOffline ? 'offline' : getQueryProblem(query);
  if (localStatus) return { status: localStatus, places: [], retrySearch };

  const isCurrent = reply?.query === query && reply.retryCount === retryCount;
  return { status: isCurrent ? reply.status : 'loading', places: reply?.places ?? [], retrySearch };
}
