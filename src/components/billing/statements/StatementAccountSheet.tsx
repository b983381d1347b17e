import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import type { OwnAccount } from '../../../utils/memberships/memberships';
import { joinDetails } from '../../../utils/text';
import { BottomSheet, MenuCard } from '../../common';

type StatementAccountSheetProps = { accounts: OwnAccount[]; onDismiss: () => void };

export function StatementAccountSheet({
  accounts,
  onDismiss,
}: StatementAccountSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openStatement(accountId: string): void {
    onDismiss();
    navigation.navigate('Statement', { accountId });
  }

  return (
    <BottomSheet isVisible title={t('statement.chooseAccount')} onDismiss={onDismiss}>
      <MenuCard
        items={accounts.map(account => ({
          icon: ScrollText,
          title: account.shortName,
          subtitle: joinDetails(t(`sections.${account.section}`), account.className),
          onPress: () => openStatement(account.id),
        }))}
      />
    </BottomSheet>
  );
}
