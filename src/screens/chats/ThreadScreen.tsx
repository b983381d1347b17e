import { ThreadView } from '../../components/chats/ThreadView';
import type { ScreenProps } from '../../types/navigation';
import { getThreadKey, parseThreadAddress } from '../../utils/chats/threadAddress';

export function ThreadScreen({ route }: ScreenProps<'Thread' | 'Support'>): React.JSX.Element {
  const address = parseThreadAddress(route.params);
  // A link to another thread changes this route's parameters, and the key then resets its state.
  return <ThreadView key={getThreadKey(address)} address={address} />;
}
