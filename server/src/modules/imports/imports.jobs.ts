import type { JobDefinition } from '../../common/jobs.js';
import { idParamsSchema } from '../../common/schemas.js';
import type { ImportRunService } from './importRuns.service.js';
import { RUN_IMPORT_JOB } from './imports.repository.js';

export function createImportJobs(importRunService: ImportRunService): JobDefinition[] {
  return [
    {
      name: RUN_IMPORT_JOB,
      run: payload => importRunService.runImport(idParamsSchema.parse(payload).id),
    },
    { name: 'expire_imports', schedule: '* * * * *', run: () => importRunService.expireImports() },
  ];
}
