/** Applies to `typedEmails` what someone else added to and removed from the saved list. */
export function mergeContactEmails(
  typedEmails: string[],
  previousEmails: string[],
  savedEmails: string[],
): string[] {
  const removedEmails = previousEmails.filter(email => !savedEmails.includes(email));
  const addedEmails = savedEmails.filter(email => !previousEmails.includes(email));
  const retainedEmails = typedEmails
    .map(email => email.trim().toLowerCase())
    .filter(email => email !== '' && !removedEmails.includes(email));
  return [...new Set([...retainedEmails, ...addedEmails])];
}
