import { Piscina } from 'piscina';
import { HttpError, ServerBusyError } from '../common/errors.js';
import { THREAD_MAIN_FILE } from '../paths.js';
import type { TaskMessage, TaskOutcome } from './threadMain.js';
import type { TaskInput, TaskName, TaskResult, TaskRunner } from './threadTasks.js';

type TaskLimits = {
  threadCount: number;
  queueLength: number;
  heapMegabytes: number;
  /** Includes the time in the queue. A task that exceeds it loses its thread. */
  timeoutMs: number;
};

const TASK_LIMITS: Record<TaskName, TaskLimits> = {
  readImportRecords: { threadCount: 1, queueLength: 20, heapMegabytes: 256, timeoutMs: 30_000 },
  readImportTable: { threadCount: 1, queueLength: 10, heapMegabytes: 256, timeoutMs: 60_000 },
  readStatementFile: { threadCount: 1, queueLength: 10, heapMegabytes: 256, timeoutMs: 60_000 },
  readStatementRows: { threadCount: 1, queueLength: 20, heapMegabytes: 256, timeoutMs: 30_000 },
  renderBillingPdf: { threadCount: 2, queueLength: 200, heapMegabytes: 128, timeoutMs: 12_000 },
  renderCombinedPdf: { threadCount: 1, queueLength: 2, heapMegabytes: 256, timeoutMs: 14_000 },
  preparePdfSignature: { threadCount: 1, queueLength: 5, heapMegabytes: 256, timeoutMs: 12_000 },
  validatePdf: { threadCount: 1, queueLength: 10, heapMegabytes: 256, timeoutMs: 30_000 },
  writeWorkbook: { threadCount: 1, queueLength: 5, heapMegabytes: 256, timeoutMs: 12_000 },
};

const IDLE_TIMEOUT_MS = 10_000;

type TaskPool = Piscina<TaskMessage, TaskOutcome>;

/** Runs each kind of task in its own threads, so that a long one cannot delay another kind. */
export class ThreadPool implements TaskRunner {
  private readonly pools = new Map<TaskName, TaskPool>();

  constructor(private readonly taskLimits: Record<TaskName, TaskLimits> = TASK_LIMITS) {}

  async runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
  ): Promise<TaskResult<Name>> {
    const { queueLength, timeoutMs } = this.taskLimits[name];
    const pool = this.getPool(name);
    if (pool.queueSize >= queueLength) {
      throw new ServerBusyError(`${queueLength} "${name}" tasks are already waiting`);
    }

    const signal = AbortSignal.timeout(timeoutMs);
    const outcome = await pool.run({ name, input }, { signal }).catch((error: unknown) => {
      throw signal.aborted ? new ServerBusyError(`Task "${name}" exceeded ${timeoutMs} ms`) : error;
    });
    if ('error' in outcome) {
      const { status, code, message, extensions } = outcome.error;
      throw new HttpError(status, code, message, extensions);
    }
    return outcome.result as TaskResult<Name>;
  }

  private getPool(name: TaskName): TaskPool {
    const { threadCount, heapMegabytes } = this.taskLimits[name];
    const pool =
      this.pools.get(name) ??
      new Piscina<TaskMessage, TaskOutcome>({
        filename: THREAD_MAIN_FILE,
        minThreads: 0,
        maxThreads: threadCount,
        idleTimeout: IDLE_TIMEOUT_MS,
        // By default an idle thread blocks its event loop, and so never frees a native addon's buffers.
        atomics: 'disabled',
        resourceLimits: { maxOldGenerationSizeMb: heapMegabytes },
      });
    this.pools.set(name, pool);
    return pool;
  }
}
