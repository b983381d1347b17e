import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useAcceptsTransfers } from '../../../hooks/billing/issuers/useIssuer';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { Section } from '../../../types/api';
import { Button } from '../../common';
import { PayButton, type PayButtonProps } from './PayButton';

type PaymentButtonsProps = PayButtonProps & { section: Section; onPayByTransfer: () => void };

/** A bank transfer is the default alternative to paying online, and the only way without a provider. */
export function PaymentButtons({
  section,
  onPayByTransfer,
  alternative,
  ...payButtonProps
}: PaymentButtonsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isOnlinePaymentEnabled } = useServerConfig();
  const acceptsTransfers = useAcceptsTransfers(section);
  const transferAction = { label: t('transfers.title'), onPress: onPayByTransfer };

  if (!isOnlinePaymentEnabled) {
    return (
      <Button
        variant="accent"
        icon={Landmark}
        isDisabled={payButtonProps.isDisabled}
        {...transferAction}
      />
    );
  }
  return (
    <PayButton
      {...payButtonProps}
      alternative={alternative ?? (acceptsTransfers ? transferAction : undefined)}
    />
  );
}
