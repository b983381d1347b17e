import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useBlockUser } from '../../hooks/chats/useBlocks';
import { BottomSheet, IconButton, MenuRows } from '../common';
import { SheetConfirmation } from './SheetConfirmation';

type ContactOptionsProps = { contactId: string; name: string };

/** The header action of a thread with one other person. */
export function ContactOptionsButton(props: ContactOptionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('threads.contactOptions')} onPress={openSheet} />
      {isOpen && <ContactOptionsSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

type ContactOptionsSheetProps = ContactOptionsProps & { onDismiss: () => void };

function ContactOptionsSheet({
  contactId,
  name,
  onDismiss,
}: ContactOptionsSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const blockUser = useBlockUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = isConfirming
    ? t('threads.actions.block.title', { name })
    : t('threads.contactOptions');

  return (
    <BottomSheet isVisible title={title} onDismiss={onDismiss}>
      {isConfirming ? (
        <SheetConfirmation
          message={t('threads.actions.block.message')}
          confirmLabel={t('threads.actions.block.confirm')}
          mutation={blockUser}
          onConfirm={() => blockUser.mutate(contactId, { onSuccess: onDismiss })}
          onCancel={onDismiss}
        />
      ) : (
        <MenuRows
          items={[
            {
              icon: Ban,
              tone: 'danger',
              title: t('threads.actions.block.label', { name }),
              subtitle: t('threads.reportHint'),
              onPress: () => setIsConfirming(true),
            },
          ]}
        />
      )}
    </BottomSheet>
  );
}
