type TextSegment = { text: string; url?: string };

type LinkPattern = {
  pattern: RegExp;
  /** Returns undefined when the matched text is not a link after all. */
  getUrl: (text: string) => string | undefined;
};

// A date has up to 8 digits, and an E.164 number up to 15.
const PHONE_DIGITS = /^(\+\d{7,15}|\d{9,15})$/;

function getPhoneUrl(text: string): string | undefined {
  // "(0)" in an international number marks a digit that is not dialled.
  const phoneNumber = text.startsWith('+') ? text.replace('(0)', '') : text;
  const digits = phoneNumber.replace(/[^+\d]/g, '');
  return PHONE_DIGITS.test(digits) ? `tel:${digits}` : undefined;
}

/** In order of precedence: digits inside a URL or an email address are not a phone number. */
const LINK_PATTERNS: LinkPattern[] = [
  {
    // Parentheses belong to the URL only in pairs, and it does not end with punctuation.
    pattern:
      /(?:\bhttps?:\/\/|(?<![^\s(])www\.)(?:[^\s<>"()]|\([^\s<>"()]*\))+(?<![.,;:!?'’”»\]])/gi,
    getUrl: text => (/^www/i.test(text) ? `https://${text}` : text),
  },
  {
    pattern: /(?<![^\s(<:,;"“])[\w.%+&'-]+@[\p{L}\p{M}\d-]+(?:\.[\p{L}\p{M}\d-]+)+/gu,
    getUrl: text => `mailto:${encodeURI(text).replaceAll('&', '%26')}`,
  },
  {
    // Digit groups that start with "+", "0", "(" or "212-555-", and are not part of a longer code or a time.
    pattern:
      /(?<![\w+-]|\d[ .,:/])(?=[+0(]|\d{3}-\d{3}-)\+?(?:\d|\(\d{1,5}\))(?:[ \u00a0-]?(?:\d|\(\d{1,5}\))){4,30}(?![:/.]?\d)/g,
    getUrl: getPhoneUrl,
  },
  { pattern: /(?<=\b(?:call|dial) )\d{3,6}\b(?![ .,:/-]\d)/gi, getUrl: text => `tel:${text}` },
];

function splitByPattern(text: string, { pattern, getUrl }: LinkPattern): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(pattern)) {
    const url = getUrl(match[0]);
    if (url) {
      segments.push({ text: text.slice(startIndex, match.index) }, { text: match[0], url });
      startIndex = match.index + match[0].length;
    }
  }
  return [...segments, { text: text.slice(startIndex) }];
}

/** Splits `text` so that each web address, email address and phone number is a segment with a URL. */
export function splitLinks(text: string): TextSegment[] {
  let segments: TextSegment[] = [{ text }];
  for (const linkPattern of LINK_PATTERNS) {
    segments = segments.flatMap(segment =>
      segment.url ? segment : splitByPattern(segment.text, linkPattern),
    );
  }
  return segments.filter(segment => segment.text !== '');
}
