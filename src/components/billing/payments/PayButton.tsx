import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { formatAmount } from '../../../utils/money';
import { AppText, Button } from '../../common';

export type PayButtonProps = {
  amount: string;
  currency: string;
  isDisabled?: boolean;
  isLoading: boolean;
  onPress: () => void;
  /** Another way to pay. While the app is online, it replaces the hint. */
  alternative?: { label: string; onPress: () => void };
};

export function PayButton({
  amount,
  currency,
  isDisabled = false,
  isLoading,
  onPress,
  alternative,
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
      {!(isOnline && alternative) && (
        <AppText variant="caption" color="mutedText" align="center">
          {t(isOnline ? 'payments.browserHint' : 'payments.offlineHint')}
        </AppText>
      )}
      {alternative && (
        <Button variant="text" isDisabled={isDisabled || isLoading} {...alternative} />
      )}
    </>
  );
}
