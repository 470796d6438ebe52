const PLACEHOLDER_PATTERNS = [
  // [Your Name], but not a Markdown link
  /\[[^[\]\n]{1,80}\](?!\()/,
  // {{brand}} and {first_name}
  /\{\{[^{}\n]{1,80}\}\}|\{[^{}\n]{1,80}\}/,
  // <Brand Name>, but not "<3" or an address in angle brackets
  /<<?[A-Za-z][A-Za-z' _-]{0,78}[A-Za-z]>>?/,
  /\b(?:[Ii]nsert|INSERT)(?: [A-Za-z]+){1,4} (?:here|HERE)\b/,
  /\b(?:YOUR|BRAND|COMPANY|CONTACT|FIRST|PRODUCT)[ _](?:NAME|HANDLE|LINK)(?: HERE)?\b|\bLINK HERE\b/,
  /\b(?:[Yy]our [Nn]ame [Hh]ere|[Ll]orem ipsum|TODO)\b/,
  /\((?:[Yy]our|[Bb]rand|[Cc]ompany|[Cc]ontact|[Ff]irst|[Pp]roduct) [Nn]ame\)|^Your [Nn]ame$/,
  // XX,XXX followers and X%, but not the "xx" of a sign-off
  /\bX+(?:[.,]X+)*(?:%|[Kk]?(?= followers| subscribers))/,
  // A blank to fill in, but not part of a handle or a horizontal rule
  /(?<![\w@/.])_{3,12}(?!\w)/,
];
const PLACEHOLDER = new RegExp(PLACEHOLDER_PATTERNS.map(({ source }) => source).join('|'), 'gm');

// Brackets that are part of the finished text: footnotes, subject tags, links and addresses.
const INTENTIONAL_BRACKETS =
  /^\[(?:\d+|sic|[\w ]+ (?:inside|attached)|ad|ugc|pr|follow[- ]up|(?:ugc )?(?:collab(?:oration)?|partnership|pitch)(?: idea| request| proposal| inquiry)?|\S*(?:@|:\/\/|\.[a-z]{2})\S*)\]$/i;

export function findPlaceholders(text: string): string[] {
  return (text.match(PLACEHOLDER) ?? []).filter((match) => !INTENTIONAL_BRACKETS.test(match));
}
