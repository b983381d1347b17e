import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import { Overline } from '../../common';
import { AccountDiscounts } from '../../schedules/AccountDiscounts';
import { PartPaymentSwitch } from './PartPaymentSwitch';

type AccountBillingSettingsProps = { accountId: string };

export function AccountBillingSettings({
  accountId,
}: AccountBillingSettingsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isOnlinePaymentEnabled } = useServerConfig();
  return (
    <View style={styles.container}>
      <Overline>{t('collection.account.settings')}</Overline>
      <AccountDiscounts accountId={accountId} />
      {isOnlinePaymentEnabled && <PartPaymentSwitch accountId={accountId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.md },
});
