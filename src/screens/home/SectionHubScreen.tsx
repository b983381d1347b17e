import { useTranslation } from 'react-i18next';
import { ScreenHeader, ScreenLayout } from '../../components/common';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';
import { getOwnAccounts } from '../../utils/memberships';
import { joinDetails, joinNames } from '../../utils/text';
import { InvoicesTab } from '../invoices/InvoicesTab';

export function SectionHubScreen({ route }: ScreenProps<'SectionHub'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const accounts = getOwnAccounts(useCurrentUser(), section);
  const subtitle = joinNames(
    accounts.map(account => joinDetails(account.shortName, account.className)),
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t(`sections.${section}`)} subtitle={subtitle} />}
      isScrollable={false}
    >
      <InvoicesTab section={section} />
    </ScreenLayout>
  );
}
