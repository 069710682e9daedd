import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_NAME_PATTERN = /^[A-Za-z.$]+$/;
const ERROR_CODE_PATTERN = /^([a-z_]+|[A-Z_]+)$/;
const FUNCTION_NAME_PATTERN = /^[A-Za-z_$][\w$.]*$/;
const BUNDLE_PATH_PATTERN = /^app:\/\/\/[\w.]+$/;

function keepIfMatching(value: unknown, pattern: RegExp): string | undefined {
  return typeof value === 'string' && pattern.test(value) ? value : undefined;
}

// The stack parser can mistake a line of a multi-line message for a frame.
function sanitizeFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter((frame) => frame.lineno !== undefined && frame.colno !== undefined)
    .map((frame) => ({
      filename: keepIfMatching(frame.filename, BUNDLE_PATH_PATTERN),
      function: keepIfMatching(frame.function, FUNCTION_NAME_PATTERN),
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

function sanitizeException(
  { type, mechanism, stacktrace }: Exception,
  errorCode?: string,
): Exception {
  return {
    type: keepIfMatching(type, ERROR_NAME_PATTERN) ?? 'Error',
    // No pattern can recognize a street, so the message is never sent.
    value: errorCode ?? '[message removed]',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace?.frames && { frames: sanitizeFrames(stacktrace.frames) },
  };
}

function getErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error && 'code' in error)) return undefined;
  return keepIfMatching(error.code, ERROR_CODE_PATTERN);
}

/** Copies the allowed fields of `event`, which Sentry built from `error`, and drops the rest. */
export function sanitizeCrashEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  const errorCode = getErrorCode(error);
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
      os: { name: os?.name, version: os?.version },
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
    exception: {
      values: event.exception?.values?.map((exception) => sanitizeException(exception, errorCode)),
    },
  };
}
