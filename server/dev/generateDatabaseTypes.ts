import { execFileSync } from 'node:child_process';
import { runEntryPoint } from '../src/common/startup.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';

await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  try {
    await migrateDatabase(databaseUrl);
    const options = [
      `--url=${databaseUrl}`,
      '--dialect=postgres',
      '--camel-case',
      '--date-parser=string',
      '--include-pattern=public.*',
      '--exclude-pattern=public.(migrations|rate_limits)',
      '--out-file=src/database/schema.generated.ts',
    ];
    execFileSync('kysely-codegen', options, { stdio: 'inherit' });
  } finally {
    await dropDatabase(databaseUrl);
  }
});
