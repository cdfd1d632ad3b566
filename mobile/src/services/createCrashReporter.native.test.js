import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './createCrashReporter.js';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.porchlight.test/1';

beforeEach(() => jest.clearAllMocks());

test('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('starts Sentry without sample rates, breadcrumbs or session tracking, and reports errors to it', () => {
  const error = new Error('Example');
  createCrashReporter(DSN).reportError(error);
  const [[options]] = Sentry.init.mock.calls;
  expect(Object.keys(options).filter((name) => name.endsWith('SampleRate'))).toEqual([]);
  expect(options).toMatchObject({
    dsn: DSN,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
  });
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('sends the type and stack of an exception, and no user, message or device name', () => {
  createCrashReporter(DSN);
  const stacktrace = { frames: [{ function: 'applyMutation', lineno: 1 }] };
  const event = Sentry.init.mock.calls[0][0].beforeSend({
    user: { id: 'private' },
    extra: { text: 'private' },
    breadcrumbs: [{ message: 'private' }],
    contexts: { device: { name: 'private' }, os: { name: 'iOS' } },
    exception: { values: [{ type: 'TypeError', value: 'private', stacktrace }] },
  });
  expect(event.exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
  expect(JSON.stringify(event)).not.toContain('private');
});
