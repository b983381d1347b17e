type TextBlock = { text: string; isListItem: boolean };

const LIST_MARKER = /^[-•*] +/;
const BLOCK_SEPARATOR = /\n\s*\n|\n(?=[-•*] )/;

// More than three lines of a card hold. A phone lays out all of a text, even the clipped part.
const EXCERPT_MAX_LENGTH = 300;

/** Splits plain text at blank lines, and before each line that starts with a list marker. */
export function splitBlocks(body: string): TextBlock[] {
  return body
    .replace(/\r\n?/g, '\n')
    .split(BLOCK_SEPARATOR)
    .map(block => block.trim())
    .filter(block => block !== '')
    .map(block => ({ text: block.replace(LIST_MARKER, ''), isListItem: LIST_MARKER.test(block) }));
}

/** Returns the start of `body` as one line. */
export function getExcerpt(body: string): string {
  return body
    .slice(0, EXCERPT_MAX_LENGTH)
    .replace(/^[-*] /gm, '• ')
    .replace(/\s+/g, ' ');
}
