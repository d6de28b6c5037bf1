import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { locateTraveler, refreshPermission } from '../store/locationThunks';

/** Returns the handler of "Locate me", which opens the explanation if location cannot be used. */
export function useLocateMe() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return async function locateMe() {
    const isGranted = (await dispatch(refreshPermission())) === 'granted';
    if (!isGranted || (await dispatch(locateTraveler())) === 'services_off') {
      navigation.navigate('LocationPrompt');
    }
  };
}
