import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { Listing } from '../../types/listings';
import { isManager } from '../../utils/memberships/memberships';
import { IconButton } from '../common';
import { ReportListingSheet } from './ReportListingSheet';
import { TakeDownListingSheet } from './TakeDownListingSheet';

type ModerateListingButtonProps = { listing: Listing; onTakenDown: () => void };

/** Reports another user's listing. A manager takes it down instead. */
export function ModerateListingButton({
  listing,
  onTakenDown,
}: ModerateListingButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canTakeDown = isManager(useCurrentUser(), 'expert');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <IconButton
        icon={canTakeDown ? Ban : Flag}
        label={t(canTakeDown ? 'listingReports.takeDown.label' : 'listingReports.report')}
        isDisabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && canTakeDown && (
        <TakeDownListingSheet listing={listing} onTakenDown={onTakenDown} onDismiss={closeSheet} />
      )}
      {isSheetOpen && !canTakeDown && (
        <ReportListingSheet listingId={listing.id} onDismiss={closeSheet} />
      )}
    </>
  );
}
