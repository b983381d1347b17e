import { renderAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import '../../config/i18n';
import { ConfirmDialog } from './ConfirmDialog';
import { TextBox } from './TextBox';

it("passes a tap to a dialog's button while the keyboard is open", async () => {
  await renderAsync(<ConfirmDialog isVisible title="Discard?" message="" confirmLabel="Discard" />);

  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});

it('leaves the scrolling of a multiline input to its form', async () => {
  await renderAsync(<TextBox label="Comment" multiline />);

  expect(screen.getByLabelText('Comment')).toHaveProp('scrollEnabled', false);
});
