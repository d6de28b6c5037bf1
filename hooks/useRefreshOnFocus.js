import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';

/**
 * Calls `load`, which resolves to a status, when the screen gains focus and when the connection
 * changes. Returns the last status, and a function that loads again.
 */
export function useRefreshOnFocus(load) {
  const isOnline = useSelector((state) => state.device.isOnline);
  const [status, setStatus] = useState('loading');
  const refresh = useCallback(async () => setStatus(await load()), [load]);

  useFocusEffect(
    useCallback(() => {
      if (isOnline !== false) refresh();
    }, [isOnline, refresh]),
  );

  return { status: isOnline === false ? 'offline' : status, refresh };
}
