import { useState } from 'react';

type Question<Subject, Answer> = { subject: Subject; answer: (answer: Answer) => void };

type Confirmation<Subject, Answer> = {
  /** Not null while a dialog should be visible. */
  question: Question<Subject, Answer> | null;
  requestConfirmation: (subject: Subject) => Promise<Answer>;
};

/** Lets an async action, such as a form's submission, wait for the answer to a dialog. */
export function useConfirmation<Subject, Answer = boolean>(): Confirmation<Subject, Answer> {
  const [question, setQuestion] = useState<Question<Subject, Answer> | null>(null);

  async function requestConfirmation(subject: Subject): Promise<Answer> {
    const result = await new Promise<Answer>(answer => setQuestion({ subject, answer }));
    setQuestion(null);
    return result;
  }

  return { question, requestConfirmation };
}
