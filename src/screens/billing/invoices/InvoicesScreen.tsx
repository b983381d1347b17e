import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScreenLayout } from '../../../components/common';
import { InvoicesTab } from './InvoicesTab';

export function InvoicesScreen(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ScreenLayout header={<ScreenHeader title={t('invoices.title')} />} isScrollable={false}>
      <InvoicesTab />
    </ScreenLayout>
  );
}
