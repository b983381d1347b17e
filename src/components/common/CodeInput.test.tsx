import { renderAsync, screen } from '@testing-library/react-native';
import { CodeInput } from './CodeInput';

it("keeps the caret, which Android's Paste menu needs", async () => {
  await renderAsync(<CodeInput label="Code" length={6} value="" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Code')).not.toHaveProp('caretHidden', true);
});
