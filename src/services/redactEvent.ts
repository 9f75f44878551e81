import type { ErrorEvent } from '@sentry/react-native';

/**
 * Copies only the fields of `event` that cannot hold user data. Exception messages are dropped,
 * because parsers and validators quote their input in them; the type and stack trace remain.
 */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  const { app, device, os, react_native_context } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      app,
      os,
      react_native_context,
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}
