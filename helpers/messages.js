/** Texts that more than one screen shows. */
export const MESSAGES = {
  busy: 'Station data is busy, try again shortly',
  outsideCoverage: 'Coverage is US and Canada only',
  noSavedStations: 'No connection and no saved stations for this area.',
  storageFailed: 'Couldn’t save to your phone. Free up some storage and try again.',
};
