import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/common';
import { OfferForm } from '../../components/offers/OfferForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCreateOffer } from '../../hooks/offers/useOfferMutations';
import type { ScreenProps } from '../../types/navigation';
import type { OfferFields } from '../../types/offers';
import { isManager } from '../../utils/memberships/memberships';
import { replaceScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function NewOfferScreen({ navigation }: ScreenProps<'NewOffer'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const createOffer = useCreateOffer();

  async function publishOffer(fields: OfferFields): Promise<void> {
    const offer = await createOffer.mutateAsync(fields);
    showToast(t('offers.published'));
    replaceScreen(navigation, 'ManagedOffer', { offerId: offer.id });
  }

  if (!isManager(user, 'school')) {
    return <UnavailableScreen title={t('offers.new')} />;
  }

  return <OfferForm onSubmit={publishOffer} />;
}
