import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/common';
import { ListingForm } from '../../components/listings/ListingForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useListingEditor } from '../../hooks/listings/useListingActions';
import { useListingFields } from '../../hooks/listings/useListings';
import type { ScreenProps } from '../../navigation/types';
import type { ListingContent } from '../../types/listings';
import { createClientId } from '../../utils/clientId';
import { hasRole } from '../../utils/memberships/memberships';
import { showToast } from '../../utils/toasts';

export function NewListingScreen({ navigation }: ScreenProps<'NewListing'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [clientId] = useState(createClientId);
  const fields = useListingFields();
  const { publishListing } = useListingEditor();

  async function submitListing(content: ListingContent): Promise<void> {
    await publishListing({ ...content, clientId });
    showToast(t('listings.published'));
    navigation.goBack();
  }

  if (!hasRole(user, 'expert', 'member')) {
    return <UnavailableScreen title={t('listings.new')} />;
  }
  return <ListingForm suggestedFields={fields} onSubmit={submitListing} />;
}
