import * as Sentry from '@sentry/react-native';

import { createCrashReporter, redactEvent } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('createCrashReporter does not use Sentry without a DSN', () => {
  createCrashReporter(undefined).captureException(new Error('Failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('redactEvent keeps the stack trace and removes every free-text property', () => {
  const stacktrace = { frames: [{ function: 'sendRequest', lineno: 12 }] };

  const event = redactEvent({
    type: undefined,
    exception: { values: [{ type: 'TypeError', value: 'Invalid text "my draft"', stacktrace }] },
    breadcrumbs: [{ message: 'GET /search?q=secret' }],
    request: { headers: { Authorization: 'Bearer token' } },
    user: { email: 'ada@example.org' },
    extra: { body: 'my draft' },
  });

  expect(event).toEqual({ exception: { values: [{ type: 'TypeError', stacktrace }] } });
});

test('createCrashReporter with a DSN redacts events and enables no native crash handler or recording', () => {
  const dsn = 'https://key@sentry.example.org/1';

  createCrashReporter(dsn);

  expect(Sentry.init).toHaveBeenCalledWith({
    dsn,
    sendDefaultPii: false,
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    beforeSend: redactEvent,
  });
});
