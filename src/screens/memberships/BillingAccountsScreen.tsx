import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { BillingAccountList } from '../../components/memberships/BillingAccountList';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
import { getAccountKind, isManager, isStaff } from '../../utils/memberships/memberships';

export function BillingAccountsScreen({
  route,
  navigation,
}: ScreenProps<'BillingAccounts'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const user = useCurrentUser();
  const canEdit = isManager(user, section);
  const title = t('staff.tools.BillingAccounts.title', { context: section });

  if (!isStaff(user, section)) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={t(`sections.${section}`)} />}
      footer={
        canEdit && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Upload}
              label={t('accounts.import')}
              onPress={() => navigation.navigate('Import', { section, kind: 'accounts' })}
            />
            <Button
              icon={Plus}
              label={t(`accounts.${getAccountKind(section)}.new`)}
              onPress={() => navigation.navigate('NewBillingAccount', { section })}
            />
          </ButtonRow>
        )
      }
      isScrollable={false}
    >
      <BillingAccountList
        section={section}
        emptyMessage={t(canEdit ? 'accounts.emptyMessage' : 'accounts.emptyMessageForStaff')}
      />
    </ScreenLayout>
  );
}
