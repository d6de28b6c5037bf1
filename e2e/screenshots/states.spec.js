import { captureFlows } from './capture';
import { FIRST_LAUNCH_FLOWS, PLACE_SEARCH_FLOWS, RESULT_FLOWS, TABLET_FLOWS } from './searchFlows';
import { CRASH_FLOWS, SETTINGS_FLOWS } from './settingsFlows';
import { DETAIL_FLOWS, MY_REPORTS_FLOWS, REPORT_FLOWS } from './stationFlows';

captureFlows(
  [
    ...FIRST_LAUNCH_FLOWS,
    ...RESULT_FLOWS,
    ...PLACE_SEARCH_FLOWS,
    ...DETAIL_FLOWS,
    ...REPORT_FLOWS,
    ...MY_REPORTS_FLOWS,
    ...SETTINGS_FLOWS,
    ...TABLET_FLOWS,
    ...CRASH_FLOWS,
  ],
  {
    scrolledStates: [
      'first-launch-prompt',
      'list-by-reliability',
      'list-empty',
      'search-suggestions',
      'detail-every-fact',
      'detail-almost-no-facts',
      'detail-out-of-season',
      'detail-reported-closed',
      'detail-override',
      'report-blank',
      'my-reports-moderated',
      'settings-default',
    ],
  },
);
