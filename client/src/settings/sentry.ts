import {
  captureException,
  close,
  init,
  setUser,
  type ErrorEvent,
  type ReactNativeOptions,
} from "@sentry/react-native";

/**
 * Rebuilds a report from the few fields that cannot hold a record: the kind of error, where in the
 * code it happened, the build and the user id. An error's message can quote what was typed, so it
 * goes too.
 */
function withoutContent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } =
    event;
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.map((frame) => ({
        filename: frame.filename?.replace(/[?#].*/, ""),
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  }));
  return {
    ...{ event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    type: undefined,
    user: { id: event.user?.id },
    exception: { values },
  };
}

export function startSentry(options: ReactNativeOptions): void {
  init({
    ...options,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses, queries and the names of tapped rows. This binds the native SDKs too.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: withoutContent,
  });
}

export { captureException, close, setUser };
