import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { useRejectedAddresses } from '../../hooks/memberships/useRejectedAddresses';
import type { RejectedAddressFilter } from '../../types/unjoinedAccounts';
import { joinNames } from '../../utils/text';
import { Banner } from '../common';

/** Names the rejected addresses of one account or invitation. */
export function RejectedAddressBanner(filter: RejectedAddressFilter): React.JSX.Element | null {
  const { t } = useTranslation();
  const emails = useRejectedAddresses(filter).data?.map(address => address.email) ?? [];

  if (emails.length === 0) {
    return null;
  }
  return (
    <Banner
      icon={MailX}
      tone="danger"
      message={t('rejectedAddresses.banner', { count: emails.length, emails: joinNames(emails) })}
    />
  );
}
