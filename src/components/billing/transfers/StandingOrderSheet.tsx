import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../types/billing';
import { formatReference } from '../../../utils/billing/transfers';
import { AppText, BottomSheet } from '../../common';
import { CopyRows } from './CopyRows';

type StandingOrderSheetProps = { invoices: Invoice[]; onDismiss: () => void };

/** Gives the permanent reference of each account of `invoices`. */
export function StandingOrderSheet({
  invoices,
  onDismiss,
}: StandingOrderSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const namesByReference = new Map(
    invoices.map(invoice => [invoice.accountTransferReference, invoice.billingAccountName]),
  );
  const values = [...namesByReference].map(([reference, name]) => ({
    label: t('transfers.standingOrder.reference', { name }),
    text: formatReference(reference),
    copiedText: reference,
  }));

  return (
    <BottomSheet isVisible title={t('transfers.standingOrder.title')} onDismiss={onDismiss}>
      <AppText color="mutedText">
        {t('transfers.standingOrder.instructions', { count: values.length })}
      </AppText>
      <CopyRows values={values} />
    </BottomSheet>
  );
}
