import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshInvoices } from '../../hooks/billing/invoices/useRefreshInvoices';
import { useOpenCheckout } from '../../hooks/billing/payments/usePayment';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useSignUp } from '../../hooks/offers/useOfferMutations';
import type { Offer, OfferStudent } from '../../types/offers';
import { getOfferStatus, isGoing } from '../../utils/offers/offers';
import { getFirstName } from '../../utils/text';
import { AskStaffCard } from '../chats/AskStaffCard';
import { BodyText, Button, Card, ChipGroup, ScreenHeader, ScreenLayout } from '../common';
import { OfferInvoice } from './OfferInvoice';
import { OfferNotice } from './OfferNotice';
import { OfferSummaryCard } from './OfferSummaryCard';
import { SignUpActions } from './SignUpActions';

type OwnOfferProps = {
  offer: Offer;
  student: OfferStudent;
  onSelectStudent: (accountId: string) => void;
};

/** An offer for one of the user's students, under `children`. */
export function OwnOffer({
  offer,
  student,
  onSelectStudent,
  children,
}: PropsWithChildren<OwnOfferProps>): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnlinePaymentEnabled } = useServerConfig();
  const isOpen = getOfferStatus(offer, useCalendar()) === 'open';
  const refreshInvoices = useRefreshInvoices();
  const openCheckout = useOpenCheckout();
  const { billingAccountId, invoiceId, status } = student;
  const signUp = useSignUp(
    offer,
    billingAccountId,
    isOnlinePaymentEnabled ? openCheckout : openBankTransfer,
  );

  function openBankTransfer(issuedInvoiceId: string): void {
    if (navigation.isFocused()) {
      navigation.navigate('BankTransfer', { section: 'school', invoiceIds: issuedInvoiceId });
    }
  }

  function renderFooter(): ReactNode {
    if (signUp.isPending || (isOpen && !isGoing(status))) {
      return (
        <SignUpActions
          offer={offer}
          student={student}
          isSigningUp={signUp.isPending}
          onSignUp={signUp.mutate}
        />
      );
    }
    return (
      status === 'unpaid' &&
      invoiceId !== null && (
        <Button
          variant="accent"
          label={t('offers.goToPayment')}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
        />
      )
    );
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={offer.title}
          subtitle={t('offers.subtitle', { name: getFirstName(student.name) })}
        />
      }
      footer={renderFooter()}
      onRefresh={refreshInvoices}
    >
      {children}
      {offer.ownStudents.length > 1 && (
        <ChipGroup
          label={t('invoices.accountLabel.school')}
          options={offer.ownStudents.map(sibling => ({
            value: sibling.billingAccountId,
            label: getFirstName(sibling.name),
          }))}
          value={billingAccountId}
          onChange={onSelectStudent}
        />
      )}
      <OfferNotice offer={offer} student={student} />
      <OfferSummaryCard offer={offer} student={student} />
      {invoiceId !== null && <OfferInvoice offer={offer} invoiceId={invoiceId} />}
      <Card title={t('offers.about')}>
        <BodyText text={offer.description} />
      </Card>
      <AskStaffCard
        section="school"
        title={t('offers.ask')}
        draftText={t('offers.askDraft', { title: offer.title })}
      />
    </ScreenLayout>
  );
}
