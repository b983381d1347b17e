import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useRespondToOffer } from '../../hooks/offers/useOfferMutations';
import type { Offer, OfferStudent } from '../../types/offers';
import { formatAmount } from '../../utils/money';
import { AppText, Button } from '../common';

type SignUpActionsProps = {
  offer: Offer;
  student: OfferStudent;
  isSigningUp: boolean;
  onSignUp: () => void;
};

export function SignUpActions({
  offer,
  student,
  isSigningUp,
  onSignUp,
}: SignUpActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const isOnline = useIsOnline();
  const respond = useRespondToOffer(offer.id, { showsErrorToast: true });
  const { billingAccountId } = student;

  return (
    <>
      <Button
        variant="accent"
        label={t('offers.signUp', { amount: formatAmount(offer.price, currency) })}
        isDisabled={
          !isSigningUp && (!isOnline || offer.remainingCapacity === 0 || respond.isPending)
        }
        isLoading={isSigningUp}
        onPress={onSignUp}
      />
      {isOnline && student.status === 'unanswered' && (
        <Button
          variant="text"
          label={t('offers.decline')}
          isDisabled={isSigningUp}
          isLoading={respond.isPending}
          onPress={() => respond.mutate({ action: 'decline', billingAccountId })}
        />
      )}
      {!isOnline && (
        <AppText variant="caption" color="mutedText" align="center">
          {t('offers.offline')}
        </AppText>
      )}
    </>
  );
}
