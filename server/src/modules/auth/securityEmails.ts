import type { Email } from '../../adapters/mailer.js';
import { formatDate, formatLocalTime, getLocalDate } from '../../common/dates.js';

// The subjects are constant, so no user's text reaches a header.

export function composeSignInEmail(
  deviceName: string | undefined,
  signedInAt: Date,
  timeZone: string,
): Omit<Email, 'to'> {
  const date = formatDate(getLocalDate(signedInAt, timeZone));
  const time = formatLocalTime(signedInAt, timeZone);
  return {
    subject: 'New sign-in to your Quadra account',
    text: [
      'Your Quadra account was signed in on another phone.',
      `Phone: ${deviceName ?? 'Unknown'}\nTime: ${date} at ${time}`,
      'If this was you, there is nothing to do.',
      'If it was not, someone else can read your sign-in codes. Change the password of this mailbox. Then open Settings > Signed-in phones in Quadra, and sign out all other phones.',
    ].join('\n\n'),
  };
}

export function composeAddressChangeEmail(
  newEmail: string,
  operatorName: string,
): Omit<Email, 'to'> {
  return {
    subject: 'Your Quadra email address was changed',
    text: [
      `Your Quadra account now uses ${newEmail}. Sign-in codes and notifications go there from now on.`,
      `If you did not change it, tell ${operatorName} at once. You can write to Support in the app without signing in.`,
    ].join('\n\n'),
  };
}
