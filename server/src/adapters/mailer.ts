/** A plain-text email to one recipient. */
export type Email = { to: string; subject: string; text: string };

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}
