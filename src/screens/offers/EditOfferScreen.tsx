import { useTranslation } from 'react-i18next';
import { ScreenFallback, UnavailableScreen } from '../../components/common';
import { OfferForm } from '../../components/offers/OfferForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useOfferEditor } from '../../hooks/offers/useOfferMutations';
import type { ScreenProps } from '../../types/navigation';
import type { OfferFields } from '../../types/offers';
import { isManager } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditOfferScreen({
  route,
  navigation,
}: ScreenProps<'EditOffer'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { query: offerQuery, remoteChanges, saveRecord } = useOfferEditor(route.params.offerId);

  async function saveOffer(fields: OfferFields): Promise<void> {
    await saveRecord(fields);
    showToast(t('offers.saved'));
    closeScreen(navigation);
  }

  if (!isManager(user, 'school')) {
    return <UnavailableScreen title={t('offers.edit')} />;
  }
  if (!offerQuery.data) {
    return <ScreenFallback title={t('offers.edit')} query={offerQuery} />;
  }

  return <OfferForm offer={offerQuery.data} remoteChanges={remoteChanges} onSubmit={saveOffer} />;
}
