import { pino, type DestinationStream, type Logger } from 'pino';

/** Database errors also carry their SQL, parameters and rows, which hold secrets and medical text. */
function serializeError({ name, message, stack }: Error): object {
  return { name, message, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
