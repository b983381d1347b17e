import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ScreenHeader } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';

type UnavailableScreenProps = { title: string };

/** Replaces a screen that the user's memberships do not cover, as after a revocation. */
export function UnavailableScreen({ title }: UnavailableScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<ScreenHeader title={title} />}>
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('common.unavailableTitle')}
        message={t('common.unavailableMessage')}
      />
    </ScreenLayout>
  );
}
