import { createLogger } from '../src/config/logger';
import { createDatabase } from '../src/database/connection';
import { createMigrator } from '../src/database/migrator';
import { seedDemoBusiness } from './demo/seedDemoBusiness';
import { createDatabaseIfMissing } from './localDatabase';
(async () => {
  const u = 'postgres://postgres:postgres@127.0.0.1:5432/pawtally_lead';
  await createDatabaseIfMissing(u);
  const database = createDatabase(u);
  await createMigrator(database).up();
  const stats = new Map();
  let t0 = 0;
  database.addHook('beforeQuery', () => {
    t0 = performance.now();
  });
  database.addHook('afterQuery', (o, q: any) => {
    const k = q.sql
      .replace(/\s+/g, ' ')
      .replace(/^SELECT ".*? FROM/, 'SEL')
      .slice(0, 60);
    const s = stats.get(k) ?? [0, 0];
    s[0]++;
    s[1] += performance.now() - t0;
    stats.set(k, s);
  });
  console.time('seed');
  await seedDemoBusiness({
    database,
    logger: createLogger('warn'),
    clock: { now: () => new Date() },
  } as any);
  console.timeEnd('seed');
  console.log(process.cpuUsage());
  console.log(
    [...stats]
      .sort((a, b) => b[1][1] - a[1][1])
      .slice(0, 22)
      .map(([k, s]) => `${s[0]} ${Math.round(s[1])}ms ${k}`)
      .join('\n'),
    [...stats.values()].reduce((a, s) => a + s[0], 0),
  );
  await database.close();
})().catch((e) => {
  console.error(e);
  process.exit(1);
});
