import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useSetListingStatus } from '../../hooks/listings/useListingMutations';
import type { Listing } from '../../types/listings';
import { Button, ButtonRow } from '../common';

type OwnListingActionsProps = {
  listing: Listing;
  onEdit: () => void;
  onStatusSettled?: () => void;
};

/** Archiving needs no confirmation, because Restore undoes it. */
export function OwnListingActions({
  listing,
  onEdit,
  onStatusSettled,
}: OwnListingActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const setStatus = useSetListingStatus(listing.id);
  const isActive = listing.status === 'active';

  return (
    <ButtonRow>
      {!listing.takenDownAt && (
        <Button
          variant="secondary"
          icon={isActive ? Archive : ArchiveRestore}
          label={t(isActive ? 'listings.archive' : 'listings.restore')}
          isLoading={setStatus.isPending}
          onPress={() =>
            setStatus.mutate(isActive ? 'archived' : 'active', { onSettled: onStatusSettled })
          }
        />
      )}
      <Button icon={Pencil} label={t('listings.editAction')} onPress={onEdit} />
    </ButtonRow>
  );
}
