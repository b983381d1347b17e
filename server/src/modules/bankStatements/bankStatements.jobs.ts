import type { JobDefinition } from '../../common/jobs.js';
import type { StatementCommitService } from './statements/commits.service.js';
import { COMMIT_STATEMENT_JOB } from './statements/statements.repository.js';
import { commitJobSchema } from './statements/statements.schemas.js';

export function createBankStatementJobs(commitService: StatementCommitService): JobDefinition[] {
  return [
    {
      name: COMMIT_STATEMENT_JOB,
      run: payload => commitService.runCommit(commitJobSchema.parse(payload)),
    },
    {
      name: 'expire_bank_statements',
      schedule: '* * * * *',
      run: () => commitService.expireStatements(),
    },
  ];
}
