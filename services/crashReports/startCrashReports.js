import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

/** Sends crashes and unhandled errors to `dsn`. Without a DSN, nothing is collected. */
export function startCrashReports(dsn) {
  if (!dsn) return { captureError() {} };

  // Tracing, replay and screenshots are off unless an option turns them on.
  Sentry.init({
    dsn,
    beforeSend: scrubEvent,
    enableAppHangTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    tracePropagationTargets: [],

    // Native crashes bypass beforeSend. Their breadcrumbs would hold request URLs, and their user
    // would be the SDK's installation id.
    maxBreadcrumbs: 0,
    onReady: () => Sentry.setUser({ id: 'anonymous' }),
  });

  return { captureError: (error) => Sentry.captureException(error) };
}
