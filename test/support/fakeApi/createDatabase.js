/** The fake server's tables. Tests read and change them as a moderator does in the console. */
export function createDatabase(stations) {
  let rowCount = 0;

  /** The defaults describe a submission made yesterday by a device that has made no other. */
  function createRow(fields) {
    rowCount += 1;
    return {
      id: `seeded-submission-id-${rowCount}`,
      deviceId: `seeded-other-device-id-${rowCount}`,
      stationId: 'node/1',
      seenOn: '2026-06-14',
      createdAt: '2026-06-14T12:00:00Z',
      ...fields,
    };
  }

  const database = {
    stations,
    reports: [],
    confirmations: [],
    overrides: [],
    // The server's clock minus the phone's.
    clockOffsetMs: 0,
    getTime: () => Date.now() + database.clockOffsetMs,

    addReport(fields) {
      const defaults = { type: 'other', note: '', proposedLat: null, proposedLon: null };
      database.reports.push(createRow({ ...defaults, state: 'submitted', ...fields }));
    },
    addConfirmation(fields) {
      database.confirmations.push(createRow(fields));
    },
    addOverride(fields) {
      const defaults = { stationId: 'node/1', setAt: '2026-06-14T18:00:00Z', note: null };
      database.overrides.push({ ...defaults, ...fields });
    },
  };
  return database;
}
