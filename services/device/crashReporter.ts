import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';

/**
 * Keeps the exception types and stack traces of `event`. Exception messages are removed with the
 * other free-text properties, because a library can quote a URL, a token or user input in them.
 */
export function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { breadcrumbs, extra, message, request, user, ...redactedEvent } = event;
  const values = event.exception?.values?.map(({ value, ...exception }) => exception);
  return { ...redactedEvent, exception: { values } };
}

/** Without a `dsn`, Sentry is not initialised and nothing is reported. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureException: () => undefined };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native reports bypass `beforeSend`, and that of a crash quotes the exception's message.
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    // Breadcrumbs hold request URLs and control labels. This option also covers the native SDKs.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    beforeSend: redactEvent,
  });
  return { captureException: (error) => void Sentry.captureException(error) };
}
