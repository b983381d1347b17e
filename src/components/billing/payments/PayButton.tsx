import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { formatAmount } from '../../../utils/money';
import { AppText, Button } from '../../common';

type PayButtonProps = {
  amount: string;
  currency: string;
  isDisabled?: boolean;
  isLoading: boolean;
  onPress: () => void;
  /** Adds "Other ways to pay" in place of the hint, while the app is online. */
  onOpenOtherWays?: () => void;
};

export function PayButton({
  amount,
  currency,
  isDisabled = false,
  isLoading,
  onPress,
  onOpenOtherWays,
}: PayButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      <Button
        variant="accent"
        icon={isOnline ? Lock : undefined}
        label={t('payments.pay', { amount: formatAmount(amount, currency) })}
        isDisabled={isDisabled || !isOnline}
        isLoading={isLoading}
        onPress={onPress}
      />
      {isOnline && onOpenOtherWays ? (
        <Button
          variant="text"
          label={t('payments.otherWays')}
          isDisabled={isLoading}
          onPress={onOpenOtherWays}
        />
      ) : (
        <AppText variant="caption" color="mutedText" align="center">
          {t(isOnline ? 'payments.browserHint' : 'payments.offlineHint')}
        </AppText>
      )}
    </>
  );
}
