import winston from 'winston';

export const logger = winston.createLogger({
  format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
  transports: [new winston.transports.Console()],
});

interface ErrorDescription {
  type: string;
  code?: string;
  frames?: string;
  cause?: ErrorDescription;
}

/**
 * Returns the loggable parts of `error`. The message is omitted because Drizzle, PostgreSQL and
 * SMTP errors quote bound values, such as addresses and emails.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stackLines = error.stack?.split('\n') ?? [];
  const messageLineCount = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: stackLines.slice(messageLineCount).join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function logError(message: string, error: unknown, fields: object = {}): void {
  logger.error(message, { ...fields, error: describeError(error) });
}
