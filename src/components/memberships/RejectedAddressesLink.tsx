import { useNavigation } from '@react-navigation/native';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { useRejectedAddresses } from '../../hooks/memberships/useRejectedAddresses';
import type { Section } from '../../types/api';
import { MenuCard } from '../common';

type RejectedAddressesLinkProps = { section: Section };

/** Appears only while the section has a rejected address. */
export function RejectedAddressesLink({
  section,
}: RejectedAddressesLinkProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: addresses = [], hasNextPage } = useRejectedAddresses({ section });
  const count = addresses.length;

  if (count === 0) {
    return null;
  }
  return (
    <MenuCard
      items={[
        {
          icon: MailX,
          tone: 'warning',
          title: t('rejectedAddresses.title'),
          subtitle: t(hasNextPage ? 'rejectedAddresses.partialCount' : 'rejectedAddresses.count', {
            count,
          }),
          onPress: () => navigation.navigate('RejectedAddresses', { section }),
        },
      ]}
    />
  );
}
