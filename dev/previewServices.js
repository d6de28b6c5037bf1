import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApi } from '../api/createApi';
import { version } from '../package.json';
import DatePicker from './DatePicker';
import { getFakePlaces } from './fakePlaceSearch';
import { createLinking } from './linking';
import { createLocation, setPermission } from './location';
import MapMarker from './map/MapMarker';
import MapView from './map/MapView';
import { network } from './network';
import OptionPicker from './OptionPicker';

function CrashingMapView() {
  throw new Error('The URL parameter crash=map makes the map throw.');
}

// The app restarts as it would after a transient crash.
function restartApp() {
  const url = new URL(window.location.href);
  url.searchParams.delete('crash');
  window.location.replace(url);
}

export function createPreviewServices(scenario) {
  const api = createApi({ baseUrl: scenario.apiUrl });
  const linking = createLinking(scenario);
  const capturedErrors = [];

  // For end-to-end tests and the browser's console.
  window.preview = { linkRequests: linking.requests, capturedErrors, setPermission };

  return {
    api: scenario.places === 'fake' ? { ...api, getPlaces: getFakePlaces } : api,
    appVersion: version,
    storage: AsyncStorage,
    createId: () => crypto.randomUUID(),
    getRegionCode: () => scenario.regionCode,
    restartApp,
    hideSplashScreen() {},
    location: createLocation(scenario),
    linking,
    network,
    haptics: { playSelection() {}, playSuccess() {} },
    crashReports: { captureError: (error) => capturedErrors.push(String(error)) },
    MapView: scenario.crash === 'map' ? CrashingMapView : MapView,
    MapMarker,
    DatePicker,
    OptionPicker,
  };
}
