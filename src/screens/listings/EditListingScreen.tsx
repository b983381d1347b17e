import { useTranslation } from 'react-i18next';
import { ScreenFallback, UnavailableScreen } from '../../components/common';
import { ListingForm } from '../../components/listings/ListingForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useListingEditor } from '../../hooks/listings/useListingMutations';
import { useListingFields } from '../../hooks/listings/useListings';
import type { ListingContent } from '../../types/listings';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditListingScreen({
  route,
  navigation,
}: ScreenProps<'EditListing'>): React.JSX.Element {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const user = useCurrentUser();
  const { query: listingQuery, remoteChanges, saveRecord } = useListingEditor(listingId);
  const fields = useListingFields();

  async function submitListing(content: ListingContent): Promise<void> {
    await saveRecord(content);
    showToast(t('listings.saved'));
    closeScreen(navigation);
  }

  if (!listingQuery.data) {
    return <ScreenFallback title={t('listings.edit')} query={listingQuery} />;
  }
  if (listingQuery.data.expertId !== user.id) {
    return <UnavailableScreen title={t('listings.edit')} />;
  }
  return (
    <ListingForm
      listing={listingQuery.data}
      suggestedFields={fields}
      remoteChanges={remoteChanges}
      onSubmit={submitListing}
    />
  );
}
