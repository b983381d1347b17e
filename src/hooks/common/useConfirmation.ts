import { useState } from 'react';

type Question<Subject> = { subject: Subject; answer: (isConfirmed: boolean) => void };

type Confirmation<Subject> = {
  /** Not null while a dialog should be visible. */
  question: Question<Subject> | null;
  requestConfirmation: (subject: Subject) => Promise<boolean>;
};

/** Lets an async action, such as a form's submission, wait for the answer to a dialog. */
export function useConfirmation<Subject>(): Confirmation<Subject> {
  const [question, setQuestion] = useState<Question<Subject> | null>(null);

  async function requestConfirmation(subject: Subject): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>(answer => setQuestion({ subject, answer }));
    setQuestion(null);
    return isConfirmed;
  }

  return { question, requestConfirmation };
}
