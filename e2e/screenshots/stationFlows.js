import {
  CANYON,
  COTTONWOOD,
  ELK_CREEK,
  FAIRGROUNDS,
  HILLTOP,
  OLD_MILL,
  PINE_LAKE,
  SKYLINE,
  SPRING_HOLLOW,
  UNNAMED,
} from '../support/samples';

const NOTE = 'The gate was locked, and a sign says that the drain is being repaired. ';
const TOAST_DURATION_MS = 5000;

async function skipToast(device) {
  await device.page.clock.fastForward(TOAST_DURATION_MS);
}

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const DETAIL_FLOWS = [
  {
    'detail-every-fact': (device) => device.launchOnDetail(ELK_CREEK, { links: 'error' }),
    'toast-link-failed': (device) => device.pressButton('Call'),
  },
  { 'detail-almost-no-facts': (device) => device.launchOnDetail(UNNAMED) },
  { 'detail-open-now': (device) => device.launchOnDetail(COTTONWOOD) },
  { 'detail-seasonal': (device) => device.launchOnDetail(SPRING_HOLLOW) },
  { 'detail-out-of-season': (device) => device.launchOnDetail(PINE_LAKE) },
  { 'detail-guests-only': (device) => device.launchOnDetail(SKYLINE) },
  { 'detail-reported-closed': (device) => device.launchOnDetail(FAIRGROUNDS) },
  { 'detail-override': (device) => device.launchOnDetail(OLD_MILL) },
  { 'detail-confirmed-by-others': (device) => device.launchOnDetail(HILLTOP) },
  {
    'detail-alternative': async (device) => {
      await device.launchOnDetail(CANYON);
      await scrollToCenter(device.getText(/^A better bet/));
    },
    'detail-confirmed': async (device) => {
      await device.pressButton('It worked');
      await device.waitForText('Confirmed today');
    },
    'detail-confirmed-thanks': async (device) => {
      await skipToast(device);
      await scrollToCenter(device.getText('You said it worked'));
    },
  },
  {
    'visit-card': async (device) => {
      await device.launchOnDetail(ELK_CREEK);
      await device.pressButton('Directions');
      await device.waitForText(/^A phone would open/);
      await device.page.clock.fastForward('30:00');
      await device.returnFromBackground();
      await device.waitForText('Didn’t go');
    },
  },
];

export const REPORT_FLOWS = [
  {
    'report-blank': async (device) => {
      await device.launchOnDetail(ELK_CREEK);
      await device.pressButton('Report issue');
    },
    'report-type-missing': (device) => device.pressButton('Send report'),
    'report-location-pin': async (device) => {
      await device.getByRole('radio', 'Location wrong').click();
      await scrollToCenter(device.getButton('Correct location'));
    },
    'report-pin-too-far': async (device) => {
      await device.drag(device.getButton('Correct location'), { x: 120 });
      await device.waitForText(/^That’s more than 2 km/);
    },
    'report-date-picker': async (device) => {
      await device.getByRole('radio', 'Closed').click();
      await device.pressButton(/^Seen on/);
    },
    'report-note-at-limit': async (device) => {
      await device.pressButton('Cancel');
      await device.typeNote(NOTE.repeat(8).slice(0, 500));
    },
    'report-note-too-long': (device) => device.typeNote(NOTE.repeat(8)),
    'report-discard-dialog': (device) => device.pressButton('Close'),
    'report-sending': async (device) => {
      await device.pressButton('Keep editing');
      await device.typeNote(NOTE);
      device.network.stall('POST /reports');
      await device.pressButton('Send report');
    },
  },
  {
    'report-sent': async (device) => {
      await device.launchOnDetail(ELK_CREEK);
      await device.sendReport('Fee wrong', 'They now ask for $5 at the gate.');
    },
    'report-duplicate': async (device) => {
      await skipToast(device);
      await device.openReportForm('Fee wrong');
      await device.pressButton('Send report');
      await device.waitForText('You already reported this today.');
    },
    'report-queued': async (device) => {
      await device.pressButton('Close');
      await device.network.disconnect();
      await device.sendReport('Closed', NOTE);
    },
    'detail-own-report-pending': async (device) => {
      await skipToast(device);
      await scrollToCenter(device.getText('Your report is pending send'));
    },
  },
];

export const MY_REPORTS_FLOWS = [
  {
    'my-reports-empty': async (device) => {
      await device.launchOnList(ELK_CREEK);
      await device.openMyReports();
    },
    'my-reports-moderated': async (device, database) => {
      await device.pressButton('Back');
      await device.openTab('List');
      await device.openDetail(ELK_CREEK);
      await device.pressButton('It worked');
      await device.sendReport('Fee wrong', 'They now ask for $5 at the gate.');
      await device.sendReport('Hours wrong');
      await device.sendReport('Phone or website wrong');
      const [, hoursReport] = await database.listAddedRows('reports');
      await database.runModerationSql('Resolve a wrong fact', { stationId: ELK_CREEK.id });
      await database.runModerationSql('Reject a report', { reportId: hoursReport.id });
      await device.pressButton('Back');
      await device.openMyReports();
      await skipToast(device);
    },
    'my-reports-withdraw-dialog': (device) => device.getButton('Withdraw').first().click(),
  },
  {
    'my-reports-pending': async (device) => {
      await device.launchOnDetail(ELK_CREEK);
      await device.network.disconnect();
      await device.sendReport('Closed', NOTE);
      await device.pressButton('See my reports');
      await skipToast(device);
    },
    'my-reports-retry': async (device) => {
      device.network.respondWithError('POST /reports', 503, 'database_unavailable');
      await device.network.reconnect();
      await device.returnFromBackground();
      await device.returnFromBackground();
      await device.waitForText('Retry');
    },
    'my-reports-refused': async (device) => {
      device.network.respondWithError('POST /reports', 404, 'station_not_found');
      await device.pressButton('Retry');
      await device.waitForText('Not accepted');
    },
  },
];
