import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useTakeDownListing } from '../../hooks/listings/useListingReports';
import type { Listing } from '../../types/listings';
import { getErrorMessage } from '../../utils/errorMessages';
import { AppText, Banner, BottomSheet, Button, FormTextField } from '../common';

type TakeDownListingSheetProps = {
  listing: Listing;
  onTakenDown: () => void;
  onDismiss: () => void;
};

export function TakeDownListingSheet({
  listing,
  onTakenDown,
  onDismiss,
}: TakeDownListingSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const takeDown = useTakeDownListing(listing.id, onTakenDown);
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <BottomSheet
      isVisible
      title={t('listingReports.takeDown.title')}
      footer={
        <>
          {takeDown.error && (
            <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(takeDown.error)} />
          )}
          <Button
            variant="destructive"
            label={t('listingReports.takeDown.confirm')}
            isLoading={takeDown.isPending}
            onPress={form.handleSubmit(({ reason }) => takeDown.mutate(reason))}
          />
        </>
      }
      onDismiss={onDismiss}
    >
      <AppText color="mutedText">
        {t('listingReports.takeDown.message', { title: listing.title })}
      </AppText>
      <FormTextField
        control={form.control}
        name="reason"
        rules={{ isRequired: true, maxLength: limits.listingTakedownReasonMaxLength }}
        label={t('listingReports.reason')}
        hint={t('listingReports.takeDown.reasonHint')}
        multiline
        numberOfLines={3}
      />
    </BottomSheet>
  );
}
