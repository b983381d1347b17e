import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import type { Thread, ThreadTarget } from '../../types/chats';
import { describeTarget, describeThread } from '../../utils/chats/threads';
import { IconButton, ScreenHeader } from '../common';
import { SupportOptionsButton } from '../users/SupportOptionsButton';
import { ContactOptionsButton } from './ContactOptionsButton';

type ThreadHeaderProps = {
  thread: Thread | undefined;
  target: ThreadTarget | undefined;
  /** Names `target` while there is no `thread`. */
  contactName: string | null | undefined;
  isFormerMentor: boolean;
  onOpenListing: (listingId: string) => void;
};

export function ThreadHeader({
  thread,
  target,
  contactName,
  isFormerMentor,
  onOpenListing,
}: ThreadHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const description = thread
    ? describeThread(thread)
    : target && describeTarget(target, { contactName, isFormerMentor });
  const title = description?.title ?? t('threads.title');
  const listingId = thread?.listingId;
  return (
    <ScreenHeader
      title={title}
      subtitle={description?.subtitle}
      action={
        <>
          {target?.kind === 'support' && <SupportOptionsButton />}
          {listingId !== undefined && (
            <IconButton
              icon={Award}
              label={t('listings.view')}
              onPress={() => onOpenListing(listingId)}
            />
          )}
          {thread?.contactId !== undefined && (
            <ContactOptionsButton contactId={thread.contactId} name={title} />
          )}
        </>
      }
    />
  );
}
