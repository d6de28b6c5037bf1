import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { MINUTE_MS } from '../helpers/dates';
import { deviceChanged } from '../store/deviceSlice';
import {
  handleConnectivityChange,
  handleForeground,
  handleMinuteTick,
} from '../store/lifecycleThunks';
import { useServices } from './useServices';

/** Forwards the system's events to the store. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const { network } = useServices();

  useEffect(
    () => network.subscribe((isOnline) => dispatch(handleConnectivityChange(isOnline))),
    [dispatch, network],
  );

  useEffect(() => {
    // iOS also passes through `inactive` for a system dialog, which is not a return to the app.
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && wasInBackground) dispatch(handleForeground());
      if (appState !== 'inactive') wasInBackground = appState === 'background';
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    const timer = setInterval(() => dispatch(handleMinuteTick()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  useEffect(() => {
    const storePreference = (isMotionReduced) => dispatch(deviceChanged({ isMotionReduced }));
    AccessibilityInfo.isReduceMotionEnabled().then(storePreference);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', storePreference);
    return () => subscription.remove();
  }, [dispatch]);
}
