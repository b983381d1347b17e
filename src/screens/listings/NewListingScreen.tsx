import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/common';
import { ListingForm } from '../../components/listings/ListingForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCreateListing } from '../../hooks/listings/useListingMutations';
import { useListingFields } from '../../hooks/listings/useListings';
import type { ListingContent } from '../../types/listings';
import type { ScreenProps } from '../../types/navigation';
import { hasRole } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function NewListingScreen({ navigation }: ScreenProps<'NewListing'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const fields = useListingFields();
  const createListing = useCreateListing();

  async function submitListing(content: ListingContent): Promise<void> {
    await createListing.mutateAsync(content);
    showToast(t('listings.published'));
    closeScreen(navigation);
  }

  if (!hasRole(user, 'expert', 'member')) {
    return <UnavailableScreen title={t('listings.new')} />;
  }
  return <ListingForm suggestedFields={fields} onSubmit={submitListing} />;
}
