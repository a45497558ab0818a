import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: string;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits the message, because SMTP and PostgreSQL errors quote addresses and row values. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
