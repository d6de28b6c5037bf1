/** Status and failure messages that the screens and the store share. */
export const MESSAGES = {
  busy: 'Station data is busy, try again shortly',
  findingStations: 'Finding stations…',
  outsideCoverage: 'Coverage is US and Canada only',
  noSavedStations: 'No connection and no saved stations for this area.',
  storageUnreadable: 'Couldn’t read DumpScout’s data on this phone. Restart the app and try again.',
  storageFailed: 'Couldn’t save to your phone. Free up some storage and try again.',
};
