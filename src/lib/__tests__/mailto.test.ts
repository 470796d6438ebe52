import * as fc from 'fast-check';

import { createMailtoUrl } from '@/src/lib/mailto';

function parseMailtoUrl(url) {
  const { pathname, search } = new URL(url);
  const fields = search
    .slice(1)
    .split('&')
    .map((field) => field.split('=').map(decodeURIComponent));
  return { to: decodeURIComponent(pathname), ...Object.fromEntries(fields) };
}

test('round-trips reserved characters, line breaks and emoji', () => {
  const email = {
    to: 'pr+ugc@oak.example',
    subject: 'Oak & Ember + me = #1?',
    body: 'Hi 👋\r\n\r\n100% yes, %20 & more',
  };

  expect(parseMailtoUrl(createMailtoUrl(email))).toEqual(email);
});

test('round-trips any single-line text', () => {
  const texts = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(texts, texts, (subject, body) => {
      const email = { to: '', subject, body };
      expect(parseMailtoUrl(createMailtoUrl(email))).toEqual(email);
    }),
    { seed: 1 },
  );
});

test('encodes spaces as %20 and line breaks as CRLF', () => {
  expect(createMailtoUrl({ to: 'pr@oak.example', subject: 'a b', body: 'c\nd' })).toBe(
    'mailto:pr@oak.example?subject=a%20b&body=c%0D%0Ad',
  );
});

test('an address cannot add a header', () => {
  const url = createMailtoUrl({ to: 'a@oak.example?cc=b&bcc=c\r\nBcc:d', subject: '', body: '' });

  expect(parseMailtoUrl(url)).toEqual({
    to: 'a@oak.example?cc=b&bcc=cBcc:d',
    subject: '',
    body: '',
  });
});

test('a subject stays on one line', () => {
  const url = createMailtoUrl({ to: '', subject: 'Hi\r\nBcc: b@oak.example', body: '' });

  expect(parseMailtoUrl(url).subject).toBe('Hi Bcc: b@oak.example');
});

test('omits a lone surrogate instead of throwing', () => {
  expect(parseMailtoUrl(createMailtoUrl({ to: '', subject: '', body: 'a\ud83d' })).body).toBe('a');
});
