import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

export function PropertiesEmptyState(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={DoorOpen}
      title={t('properties.emptyTitle')}
      message={t('properties.emptyMessage')}
    />
  );
}
