import { useTranslation } from 'react-i18next';
import {
  ScreenHeader,
  ScreenLayout,
  SegmentedControl,
  UnavailableScreen,
} from '../../components/common';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCachedHome } from '../../hooks/home/useHome';
import { useRequestSections } from '../../hooks/requests/useRequestSections';
import type { ScreenProps } from '../../types/navigation';
import { getOwnAccounts, getPayerAccounts } from '../../utils/memberships/memberships';
import { countUnread } from '../../utils/notifications/notifications';
import { joinDetails, joinNames } from '../../utils/text';
import { DEFAULT_HUB_TAB, HUB_TABS } from './hubTabs';

export function SectionHubScreen({
  route,
  navigation,
}: ScreenProps<'SectionHub'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, tab: tabName = DEFAULT_HUB_TAB } = route.params;
  const user = useCurrentUser();
  const requestSections = useRequestSections();
  const categoryCounts = useCachedHome()?.categoryCounts ?? [];
  const tabs = HUB_TABS.filter(tab => tab.isAvailable({ section, user, requestSections }));
  const selectedTab = tabs.find(tab => tab.name === tabName) ?? tabs[0];

  if (!selectedTab) {
    return <UnavailableScreen title={t('common.appName')} />;
  }

  const title = t(`sections.${section}`);
  const ownAccounts = getOwnAccounts(user, section);
  const accounts = ownAccounts.length > 0 ? ownAccounts : getPayerAccounts(user, section);
  const subtitle = joinNames(
    accounts.map(account => joinDetails(account.shortName, account.className)),
  );
  const options = tabs.map(({ name, categories }) => {
    const tabCounts = categoryCounts.filter(({ category }) => categories.includes(category));
    return {
      value: name,
      label: t(`hubTabs.${name}`),
      unreadCount: countUnread(tabCounts, section),
    };
  });
  return (
    <ScreenLayout
      header={
        <ScreenHeader title={title} subtitle={subtitle}>
          {tabs.length > 1 && (
            <SegmentedControl
              label={title}
              options={options}
              value={selectedTab.name}
              onChange={tab => navigation.setParams({ tab })}
            />
          )}
        </ScreenHeader>
      }
      isScrollable={false}
    >
      <selectedTab.Content key={section} section={section} />
    </ScreenLayout>
  );
}
