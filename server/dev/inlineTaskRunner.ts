import {
  THREAD_TASKS,
  type TaskInput,
  type TaskName,
  type TaskResult,
  type TaskRunner,
} from '../src/threads/threadTasks.js';

/** Runs tasks on the calling thread, because a worker thread can load only the built server. */
export const inlineTaskRunner: TaskRunner = {
  async runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>) {
    const runTask = THREAD_TASKS[name] as (input: unknown) => unknown;
    return structuredClone(await runTask(structuredClone(input))) as TaskResult<Name>;
  },
};
