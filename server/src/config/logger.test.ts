import { createLogger } from './logger';

it('logs a database error without its SQL parameters', () => {
  const lines: string[] = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });
  const error = Object.assign(new Error('deadlock detected'), { parameters: ['parvovirus'] });

  logger.error({ err: error }, 'request failed');

  expect(Object.keys(JSON.parse(lines[0]).err)).toEqual(['name', 'message', 'stack']);
});
