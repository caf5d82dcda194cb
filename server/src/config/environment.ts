import dotenv from 'dotenv';
import { z } from 'zod';

const databaseEnvironment = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const serverEnvironment = databaseEnvironment.extend({
  PORT: z.coerce.number().int().min(1).max(65_535),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  WEB_DIRECTORY: z.string().min(1).optional(),
  PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

function parseEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  dotenv.config({ quiet: true });
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;

  const names = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new Error(`Missing or invalid environment variables: ${names}`);
}

export function readDatabaseEnvironment(): z.output<typeof databaseEnvironment> {
  return parseEnvironment(databaseEnvironment);
}

export function readServerEnvironment(): z.output<typeof serverEnvironment> {
  return parseEnvironment(serverEnvironment);
}
