import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useMoveUnsentMessages } from '../../hooks/chats/useMoveUnsentMessages';
import { useThreadContacts } from '../../hooks/chats/useThreadLists';
import type { ThreadContact, ThreadTarget } from '../../types/chats';
import type { UnsentMessage } from '../../types/queue';
import { getThreadKey } from '../../utils/chats/threadAddress';
import { describeTarget, listMentorReplacements } from '../../utils/chats/threads';
import { replaceScreen } from '../../utils/navigation';
import { getFirstName, joinNames } from '../../utils/text';
import { AppText, Banner, Button } from '../common';

type FormerMentorFooterProps = { formerTarget: ThreadTarget; entries: UnsentMessage[] };

/** Replaces the composer with links to the people whom the user can write to instead. */
export function FormerMentorFooter({
  formerTarget,
  entries,
}: FormerMentorFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const contacts = listMentorReplacements(useThreadContacts().data ?? [], formerTarget);
  const failedEntries = entries.filter(entry => entry.status === 'failed');

  return (
    <>
      <Banner icon={Lock} tone="neutral" message={t('threads.formerMentor.closed')} />
      {contacts.map(contact => (
        <ContactButton
          key={getThreadKey(contact.target)}
          contact={contact}
          formerTarget={formerTarget}
          entries={failedEntries}
        />
      ))}
      {contacts.length > 0 && failedEntries.length > 0 && (
        <AppText variant="caption" color="mutedText" align="center">
          {t('threads.formerMentor.moveHint', { count: failedEntries.length })}
        </AppText>
      )}
    </>
  );
}

type ContactButtonProps = FormerMentorFooterProps & { contact: ThreadContact };

function ContactButton({ contact, formerTarget, entries }: ContactButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { target, studentNames = [] } = contact;
  const moveMessages = useMoveUnsentMessages(formerTarget, target, () =>
    replaceScreen(navigation, 'Thread', target),
  );

  return (
    <Button
      label={t(`threads.formerMentor.writeTo.${target.kind === 'mentor' ? 'mentor' : 'admin'}`, {
        name: describeTarget(target, contact).title,
        students: joinNames(studentNames.map(getFirstName)),
      })}
      isLoading={moveMessages.isPending}
      onPress={() => moveMessages.mutate(entries)}
    />
  );
}
