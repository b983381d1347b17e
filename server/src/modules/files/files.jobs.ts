import type { JobDefinition } from '../../common/jobs.js';
import { deleteAbandonedSpoolDirectories } from '../../common/spoolDirectories.js';
import type { FileService } from './files.service.js';

export function createFileJobs(fileService: FileService): JobDefinition[] {
  return [
    { name: 'purge_files', schedule: '*/10 * * * *', run: () => fileService.purgeFiles() },
    {
      name: 'delete_abandoned_uploads',
      schedule: '*/10 * * * *',
      run: deleteAbandonedSpoolDirectories,
    },
  ];
}
