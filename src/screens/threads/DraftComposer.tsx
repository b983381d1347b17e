import { Composer } from '../../components/threads/Composer';
import { useDraft } from '../../hooks/threads/useDraft';
import type { MessageContent, ThreadAddress } from '../../types/threads';

type DraftComposerProps = {
  address: ThreadAddress;
  onSend: (content: MessageContent) => Promise<void>;
};

/** Reads the draft below the screen, so that a keystroke does not render the message list. */
export function DraftComposer({ address, onSend }: DraftComposerProps): React.JSX.Element {
  const draft = useDraft(address);
  return <Composer text={draft.text} onChangeText={draft.setText} onSend={onSend} />;
}
