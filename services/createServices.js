import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import { createApi } from '../api/createApi';
import { startCrashReports } from './crashReports/startCrashReports';
import { haptics } from './haptics';
import { linking } from './linking';
import { location } from './location';
import MapMarker from './map/MapMarker';
import MapView from './map/MapView';
import { createNetwork } from './network';
import DatePicker from './pickers/DatePicker';
import OptionPicker from './pickers/OptionPicker';

/** Returns everything that App needs from the phone. dev/previewServices.js has the same shape. */
export function createServices() {
  const { version, extra } = Constants.expoConfig;

  // App calls hideSplashScreen when its fonts and stored state are ready.
  SplashScreen.preventAutoHideAsync();

  return {
    crashReports: startCrashReports(extra.sentryDsn),
    api: createApi({ baseUrl: extra.apiUrl }),
    appVersion: version,
    storage: AsyncStorage,
    createId: () => randomUUID(),
    getRegionCode: () => getLocales()[0].regionCode,
    restartApp: () => reloadAppAsync(),
    hideSplashScreen: () => SplashScreen.hide(),
    location,
    linking,
    network: createNetwork(),
    haptics,
    MapView,
    MapMarker,
    DatePicker,
    OptionPicker,
  };
}
