import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { EmptyState, ScreenHeader, ScreenLayout } from '../common';
import { UnblockButton } from './UnblockButton';

type BlockedThreadViewProps = { contactId: string; title: string; subtitle: string };

/** Replaces a private thread whose other person the user has blocked. */
export function BlockedThreadView({
  contactId,
  title,
  subtitle,
}: BlockedThreadViewProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={<UnblockButton variant="secondary" userId={contactId} />}
    >
      <EmptyState
        icon={Ban}
        tone="neutral"
        title={t('blocks.threadTitle', { name: title })}
        message={t('blocks.threadMessage')}
      />
    </ScreenLayout>
  );
}
