import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { Receivables } from '../../types/collection';
import { sumAmountDue } from '../../utils/billing/paymentPlan';
import { getAccountKind } from '../../utils/memberships/memberships';
import { formatAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Avatar, Button, Card, IconButton, ListRow } from '../common';

type ChosenAccountsCardProps = {
  receivables: Receivables;
  onAdd: () => void;
  onRemove: (accountId: string) => void;
};

export function ChosenAccountsCard({
  receivables,
  onAdd,
  onRemove,
}: ChosenAccountsCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { section, account, siblings, invoices } = receivables;

  return (
    <Card title={t('bankTransfers.chosenAccounts')}>
      {[account, ...siblings].map(({ id, name, className }) => (
        <ListRow
          key={id}
          leading={<Avatar name={name} />}
          title={name}
          subtitle={joinDetails(
            className,
            t('collection.siblings.due', {
              amount: formatAmount(sumAmountDue(invoices, id), currency),
            }),
          )}
          trailing={
            <IconButton
              icon={X}
              label={t('bankTransfers.removeAccount', { name })}
              onPress={() => onRemove(id)}
            />
          }
        />
      ))}
      <Button
        variant="text"
        icon={Plus}
        label={t(`bankTransfers.${getAccountKind(section)}.add`)}
        onPress={onAdd}
      />
    </Card>
  );
}
