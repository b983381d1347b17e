/** A small text file. */
export type EmailAttachment = { filename: string; contentType: string; content: string };

/** A plain-text email to one recipient. */
export type Email = { to: string; subject: string; text: string; attachments?: EmailAttachment[] };

/** The relay permanently rejected the email's recipient or content, so a retry cannot succeed. */
export class EmailRejectedError extends Error {}

/** The relay permanently rejected the address itself, whatever the email's content. */
export class RecipientRejectedError extends EmailRejectedError {}

export interface Mailer {
  /** For an email that a user waits for. It goes before queued emails, and settles within seconds. */
  sendEmail(email: Email): Promise<void>;
  /** Every attempt with the same `emailId` has the same Message-ID. */
  sendQueuedEmail(email: Email, emailId: string): Promise<void>;
}
