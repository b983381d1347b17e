import { useTranslation } from 'react-i18next';
import {
  usePaymentSettings,
  useUpdatePaymentSettings,
} from '../../../hooks/billing/collection/useReceivables';
import { Card, SwitchRow } from '../../common';

type PartPaymentSwitchProps = { accountId: string };

export function PartPaymentSwitch({ accountId }: PartPaymentSwitchProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { data: savedSettings } = usePaymentSettings(accountId);
  const updateSettings = useUpdatePaymentSettings(accountId);
  const settings = updateSettings.isPending ? updateSettings.variables : savedSettings;

  if (!settings) {
    return null;
  }
  return (
    <Card>
      <SwitchRow
        title={t('collection.account.partPayments')}
        subtitle={t('collection.account.partPaymentsHint')}
        isOn={settings.allowsPartPayments}
        onChange={allowsPartPayments => updateSettings.mutate({ allowsPartPayments })}
      />
    </Card>
  );
}
