/** Returns the `{ to, subject, text }` of an email to `recipient`, an `{ email, name }`. Empty paragraphs are omitted. */
export function buildEmail(recipient, subject, paragraphs) {
  const text = [`Hello ${recipient.name},`, ...paragraphs, 'Hob & Hatch'].filter(Boolean).join('\n\n');
  return { to: recipient.email, subject, text };
}
