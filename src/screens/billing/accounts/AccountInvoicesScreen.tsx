import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { AccountInvoiceCard } from '../../../components/billing/accounts/AccountInvoiceCard';
import {
  Button,
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
} from '../../../components/common';
import { useSectionInvoices } from '../../../hooks/billing/reports/useBillingReport';
import { useBillingAccount } from '../../../hooks/memberships/useBillingAccounts';
import type { ScreenProps } from '../../../types/navigation';
import { isInvoiceOpen } from '../../../utils/billing/invoices';
import { joinDetails } from '../../../utils/text';

export function AccountInvoicesScreen({
  route,
  navigation,
}: ScreenProps<'AccountInvoices'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, accountId } = route.params;
  const { data: account } = useBillingAccount(accountId);
  const invoicesQuery = useSectionInvoices({ section, billingAccountId: accountId });

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('invoices.title')}
          subtitle={joinDetails(account?.name, account?.className)}
        />
      }
      footer={
        account &&
        !account.isArchived && (
          <Button
            icon={Plus}
            label={t('billing.issue.title')}
            onPress={() =>
              navigation.navigate('NewInvoice', { section, accountId, accountName: account.name })
            }
          />
        )
      }
      isScrollable={false}
    >
      <PagedList
        query={invoicesQuery}
        getGroupTitle={invoice =>
          t(isInvoiceOpen(invoice) ? 'billing.filters.unpaid' : 'invoices.closedGroup')
        }
        renderItem={invoice => <AccountInvoiceCard invoice={invoice} />}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('invoices.empty.all.title')}
            message={t('invoices.empty.all.message')}
          />
        }
      />
    </ScreenLayout>
  );
}
