import { useState } from 'react';

type PendingConfirmation<Subject, Result> = { subject: Subject; resolve: (result: Result) => void };

type ConfirmationState<Subject, Result> = {
  /** Not null while a dialog should be visible. */
  confirmation: PendingConfirmation<Subject, Result> | null;
  requestConfirmation: (subject: Subject) => Promise<Result>;
};

/** Lets an async action, such as a form's submission, wait for the result of a dialog. */
export function useConfirmation<Subject, Result = boolean>(): ConfirmationState<Subject, Result> {
  const [confirmation, setConfirmation] = useState<PendingConfirmation<Subject, Result> | null>(
    null,
  );

  async function requestConfirmation(subject: Subject): Promise<Result> {
    const result = await new Promise<Result>(resolve => setConfirmation({ subject, resolve }));
    setConfirmation(null);
    return result;
  }

  return { confirmation, requestConfirmation };
}
