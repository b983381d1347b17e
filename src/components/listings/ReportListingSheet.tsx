import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReportListing } from '../../hooks/listings/useListingReports';
import type { ListingReportReason } from '../../types/listings';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/toasts';
import { AppText, Banner, BottomSheet, Button, OptionRow } from '../common';

const REASONS: ListingReportReason[] = ['misleading', 'offensive', 'spam', 'other'];

type ReportListingSheetProps = { listingId: string; onDismiss: () => void };

export function ReportListingSheet({
  listingId,
  onDismiss,
}: ReportListingSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const reportListing = useReportListing(listingId);
  const [selectedReason, setSelectedReason] = useState<ListingReportReason>();

  function sendReport(reason: ListingReportReason): void {
    reportListing.mutate(reason, {
      onSuccess() {
        onDismiss();
        showToast(t('listingReports.sent'));
      },
    });
  }

  return (
    <BottomSheet
      isVisible
      title={t('listingReports.report')}
      footer={
        <>
          {reportListing.error && (
            <Banner
              icon={CircleAlert}
              tone="danger"
              message={getErrorMessage(reportListing.error)}
            />
          )}
          <Button
            label={t('listingReports.send')}
            isDisabled={!selectedReason}
            isLoading={reportListing.isPending}
            onPress={() => selectedReason && sendReport(selectedReason)}
          />
        </>
      }
      onDismiss={onDismiss}
    >
      <AppText color="mutedText">{t('listingReports.reportMessage')}</AppText>
      <View role="radiogroup" aria-label={t('listingReports.reason')}>
        {REASONS.map(reason => (
          <OptionRow
            key={reason}
            role="radio"
            title={t(`listingReports.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
