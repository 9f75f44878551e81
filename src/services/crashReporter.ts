import * as Sentry from '@sentry/react-native';

import { redactEvent } from './redactEvent';

export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Call once, at start: it also installs the handlers for unhandled errors and rejections. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: (error) => console.error(error) };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record console output, URLs and touch labels. Unlike `beforeBreadcrumb`, this
    // limit also applies to the native SDKs.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
