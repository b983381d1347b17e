import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, ScreenHeader, ScreenLayout } from '../components/common';
import { useSessionUser } from '../hooks/auth/useSessionUser';
import { ServerConfigContext, useServerConfigQuery } from '../hooks/common/useServerConfig';

/** Renders `children` once the server's settings are known, from the cache or from the network. */
export function ServerConfigProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { t } = useTranslation();
  const user = useSessionUser();
  // For a signed-in user, UserBackgroundSync refetches the settings after Home.
  const configQuery = useServerConfigQuery({ refetchOnMount: !user });

  if (!configQuery.data) {
    return (
      <ScreenLayout header={<ScreenHeader title={t('common.appName')} isRoot />}>
        <QueryFallback query={configQuery} />
      </ScreenLayout>
    );
  }
  return <ServerConfigContext value={configQuery.data}>{children}</ServerConfigContext>;
}
