import * as Sentry from '@sentry/react-native';

// A numeric sample rate, even 0, would install tracing, profiling or replay, so none is set.
const CRASH_ONLY_OPTIONS = {
  maxBreadcrumbs: 0,
  enableAutoSessionTracking: false,
  sendClientReports: false,
  sendDefaultPii: false,
  enableAutoPerformanceTracing: false,
  enableAppHangTracking: false,
  enableCaptureFailedRequests: false,
  enableLogs: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
};

/** Keeps an allow-list of fields. An exception's message is dropped, since libraries quote users' input in theirs. */
function removePersonalData({
  event_id,
  timestamp,
  platform,
  level,
  release,
  dist,
  environment,
  sdk,
  debug_meta,
  contexts,
  exception,
}) {
  const values = exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  const os = { name: contexts?.os?.name, version: contexts?.os?.version };
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os },
    exception: values && { values },
  };
}

/** Without a DSN, Sentry is never started and errors go to the device's log. */
export function createCrashReporter(dsn) {
  if (!dsn) return { reportError: (error) => console.error(error) };
  Sentry.init({ dsn, ...CRASH_ONLY_OPTIONS, beforeSend: removePersonalData });
  return { reportError: (error) => Sentry.captureException(error) };
}
