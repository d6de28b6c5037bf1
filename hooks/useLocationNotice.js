import { useDispatch, useSelector } from 'react-redux';

import { openSystemSettings } from '../store/linkThunks';
import { useLocateMe } from './useLocateMe';

/** Returns the notice for a failed attempt to locate the traveler, or null. */
export function useLocationNotice() {
  const dispatch = useDispatch();
  const locateMe = useLocateMe();
  const locationStatus = useSelector((state) => state.device.locationStatus);
  const notices = {
    services_off: {
      icon: 'location-outline',
      message: 'Location is turned off on this phone',
      detail: 'Turn it on in your phone’s settings, or search a town.',
      actions: [{ label: 'Open settings', onPress: () => dispatch(openSystemSettings()) }],
    },
    timed_out: {
      icon: 'location-outline',
      message: 'Couldn’t find your location',
      detail: 'Try again with a view of the sky, or search a town.',
      actions: [{ label: 'Try again', icon: 'refresh', onPress: locateMe }],
    },
  };
  return notices[locationStatus] ?? null;
}
