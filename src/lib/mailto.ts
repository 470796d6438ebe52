import { removeUnstorableCharacters } from './text';

interface Email {
  /** Empty when the recipient is unknown. */
  to: string;
  subject: string;
  body: string;
}

const LINE_BREAK = /\r\n|\r|\n/g;

// URLSearchParams would write a space as "+", which mail apps display as a plus sign.
function encodeField(text: string): string {
  return encodeURIComponent(removeUnstorableCharacters(text));
}

/** Builds an RFC 6068 URL. Only `body` keeps line breaks, since they would end a header. */
export function createMailtoUrl({ to, subject, body }: Email): string {
  const recipient = encodeField(to.replace(/\s/g, '')).replace(/%40/g, '@');
  const encodedSubject = encodeField(subject.replace(LINE_BREAK, ' '));
  const encodedBody = encodeField(body.replace(LINE_BREAK, '\r\n'));
  return `mailto:${recipient}?subject=${encodedSubject}&body=${encodedBody}`;
}

/** Returns the email as plain text, for the clipboard. */
export function formatEmailText({ subject, body }: { subject: string; body: string }): string {
  return `${subject}\n\n${body}`;
}
