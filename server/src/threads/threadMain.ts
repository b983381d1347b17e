import { HttpError } from '../common/errors.js';
import { THREAD_TASKS, type TaskName } from './threadTasks.js';

export type TaskMessage = { name: TaskName; input: unknown };

export type TaskOutcome =
  { result: unknown } | { error: Pick<HttpError, 'status' | 'code' | 'message' | 'extensions'> };

/** A thread's entry point. It returns an HttpError as data, because cloning drops an error's fields. */
export default async function handleTaskMessage({
  name,
  input,
}: TaskMessage): Promise<TaskOutcome> {
  const runTask = THREAD_TASKS[name] as (input: unknown) => unknown;
  try {
    return { result: await runTask(input) };
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    const { status, code, message, extensions } = error;
    return { error: { status, code, message, extensions } };
  }
}
