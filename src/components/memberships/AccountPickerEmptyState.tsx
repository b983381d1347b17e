import Contact from 'lucide-react-native/icons/contact';
import { useTranslation } from 'react-i18next';
import type { Section } from '../../types/api';
import { getAccountKind } from '../../utils/memberships/memberships';
import { EmptyState } from '../common';

type AccountPickerEmptyStateProps = { section: Section };

export function AccountPickerEmptyState({
  section,
}: AccountPickerEmptyStateProps): React.JSX.Element {
  const { t } = useTranslation();
  const toolTitle = t('staff.tools.BillingAccounts.title', { context: section });
  return (
    <EmptyState
      icon={Contact}
      title={t(`accounts.${getAccountKind(section)}.emptyTitle`)}
      message={t('accounts.emptyPickerMessage', { toolTitle })}
    />
  );
}
