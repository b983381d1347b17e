import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useContactExpert } from '../../hooks/listings/useListingMutations';
import { AppText, Button } from '../common';

type ContactExpertButtonProps = { listingId: string; onThreadOpened: (threadId: string) => void };

export function ContactExpertButton({
  listingId,
  onThreadOpened,
}: ContactExpertButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const contactExpert = useContactExpert(listingId);

  return (
    <>
      <Button
        icon={MessageCircle}
        label={t('listings.contact')}
        isDisabled={!isOnline}
        isLoading={contactExpert.isPending}
        onPress={() => contactExpert.mutate(undefined, { onSuccess: onThreadOpened })}
      />
      <AppText variant="caption" color="mutedText" align="center">
        {t(isOnline ? 'listings.contactHint' : 'listings.offlineHint')}
      </AppText>
    </>
  );
}
