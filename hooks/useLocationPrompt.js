import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { openSystemSettings } from '../store/linkThunks';
import { locateTraveler, requestPermission } from '../store/locationThunks';
import { settingsChanged } from '../store/settingsSlice';
import { usePendingAction } from './usePendingAction';

function selectStep({ device }) {
  if (device.locationStatus === 'services_off') return 'services_off';
  return device.permission === 'blocked' ? 'blocked' : 'prompt';
}

/** Drives the explanation, both at first launch and when "Locate me" reopens it. */
export function useLocationPrompt() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const step = useSelector(selectStep);
  const isFirstLaunch = useRoute().name === 'Welcome';
  const isGranted = useSelector((state) => state.device.permission === 'granted');
  const isResolved = !isFirstLaunch && isGranted && step === 'prompt';

  const closePrompt = useCallback(() => {
    if (isFirstLaunch) dispatch(settingsChanged({ onboarded: true }));
    else if (navigation.isFocused()) navigation.goBack();
  }, [dispatch, isFirstLaunch, navigation]);

  // The traveler may also grant the permission in the system's settings, and come back.
  useEffect(() => {
    if (isResolved) closePrompt();
  }, [closePrompt, isResolved]);

  const [allowLocation, isAsking] = usePendingAction(async () => {
    const permission = await dispatch(requestPermission());
    if (permission === 'granted') dispatch(locateTraveler());
    // A reopened prompt stays when the system no longer asks, to offer the way to its settings.
    if (isFirstLaunch || permission !== 'blocked') closePrompt();
  });

  const openSettings = () => dispatch(openSystemSettings());
  return { step, isAsking, allowLocation, openSettings, closePrompt };
}
