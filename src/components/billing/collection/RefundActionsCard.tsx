import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import { formatAmount, isPositiveAmount } from '../../../utils/money';
import { AppText, Button, ButtonRow, Card, IconTile, ListRow } from '../../common';
import { KeepAsCreditButton } from './KeepAsCreditButton';

type RefundActionsCardProps = {
  accountId: string;
  /** Without it, `amount` is the refund due of the whole account. */
  invoiceId?: string;
  amount: string;
  subtitle?: string;
  /** Replaces the button that opens the refund form. */
  refundButton?: ReactNode;
};

/** Offers to refund `amount` or to keep it as credit. It shows nothing for zero. */
export function RefundActionsCard({
  accountId,
  invoiceId,
  amount,
  subtitle,
  refundButton,
}: RefundActionsCardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useServerConfig();

  if (!isPositiveAmount(amount)) {
    return null;
  }
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Undo2} tone="warning" />}
        title={t('collection.refundDue.title', { amount: formatAmount(amount, currency) })}
        subtitle={subtitle}
      />
      <AppText variant="caption" color="mutedText">
        {t('collection.refundDue.explanation')}
      </AppText>
      <ButtonRow>
        {refundButton ?? (
          <Button
            label={t('collection.refund.title')}
            onPress={() => navigation.navigate('RecordRefund', { accountId })}
          />
        )}
        {/* The key closes an open dialog when the amount that it names changes. */}
        <KeepAsCreditButton
          key={amount}
          accountId={accountId}
          invoiceId={invoiceId}
          amount={amount}
        />
      </ButtonRow>
    </Card>
  );
}
