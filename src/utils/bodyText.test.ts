import { getExcerpt, splitBlocks } from './bodyText';

it('splits paragraphs at blank lines only', () => {
  const blocks = splitBlocks('Mill Road 4\r\nSecond floor\r\n \r\n\r\nOpen daily');

  expect(blocks.map(block => block.text)).toEqual(['Mill Road 4\nSecond floor', 'Open daily']);
});

it('starts a list item at a dash that a space follows', () => {
  expect(splitBlocks('Forecast:\n-5 degrees\n- Gloves\n- Hat')).toEqual([
    { text: 'Forecast:\n-5 degrees', isListItem: false },
    { text: 'Gloves', isListItem: true },
    { text: 'Hat', isListItem: true },
  ]);
});

it('joins the lines of an excerpt', () => {
  expect(getExcerpt('Bring:\n\n- Gloves\n- Hat')).toBe('Bring: • Gloves • Hat');
});
