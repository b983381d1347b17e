import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuestMode } from '../../hooks/auth/useGuestMode';
import { useLegalLinks } from '../../hooks/users/useLegalLinks';
import { IconButton, MenuSheet, type MenuItem } from '../common';

/** A guest has no Settings, so Support offers the legal links and the deletion of their data. */
export function SupportOptionsButton(): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isGuest } = useGuestMode();
  const legalLinks = useLegalLinks();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletionItem: MenuItem = {
    icon: Trash,
    tone: 'danger',
    title: t('guestDeletion.title'),
    onPress: () => navigation.navigate('DeleteGuestData'),
  };
  const items = isGuest ? [...legalLinks, deletionItem] : legalLinks;

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton icon={Ellipsis} label={t('legal.options')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <MenuSheet
          title={t('legal.options')}
          items={items}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
