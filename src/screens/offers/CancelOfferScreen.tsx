import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoteField } from '../../components/billing/collection/NoteField';
import {
  AppText,
  Card,
  FormChipField,
  FormLayout,
  ScreenFallback,
  ScreenHeader,
  StaleDataBanner,
  UnavailableScreen,
} from '../../components/common';
import { ManagedOfferCard } from '../../components/offers/ManagedOfferCard';
import { useCancelOffer } from '../../hooks/offers/useOfferMutations';
import { useOffer } from '../../hooks/offers/useOffers';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

const SETTLEMENTS = ['refund', 'credit'] as const;

type CancellationValues = { reason: string; settlement: (typeof SETTLEMENTS)[number] };

export function CancelOfferScreen({
  route,
  navigation,
}: ScreenProps<'CancelOffer'>): React.JSX.Element {
  const { t } = useTranslation();
  const offerQuery = useOffer(route.params.offerId);
  const cancelOffer = useCancelOffer(route.params.offerId);
  const form = useForm<CancellationValues>({ defaultValues: { reason: '', settlement: 'refund' } });
  const settlement = useWatch({ control: form.control, name: 'settlement' });
  const offer = offerQuery.data;
  const title = t('offers.cancellation.title');

  async function submitCancellation({ reason }: CancellationValues): Promise<void> {
    await cancelOffer.mutateAsync({ reason, isRefundDue: settlement === 'refund' });
    showToast(t('offers.cancellation.done'));
    closeScreen(navigation);
  }

  if (!offer) {
    return <ScreenFallback title={title} query={offerQuery} />;
  }
  if (!offer.totals) {
    return <UnavailableScreen title={title} />;
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={title} subtitle={t('sections.school')} />}
      submitLabel={t('offers.cancellation.submit')}
      submitVariant="destructive"
      onSubmit={submitCancellation}
    >
      <StaleDataBanner query={offerQuery} />
      <ManagedOfferCard offer={offer} />
      <Card>
        <NoteField
          control={form.control}
          name="reason"
          label={t('billing.reason')}
          hint={t('offers.cancellation.reasonHint')}
          isRequired
        />
        <FormChipField
          control={form.control}
          name="settlement"
          label={t('offers.cancellation.settlement')}
          hint={t(`offers.cancellation.settlements.${settlement}.hint`)}
          options={SETTLEMENTS.map(value => ({
            value,
            label: t(`offers.cancellation.settlements.${value}.label`),
          }))}
        />
      </Card>
      <AppText variant="caption" color="mutedText" align="center">
        {t('offers.cancellation.explanation')}
      </AppText>
    </FormLayout>
  );
}
