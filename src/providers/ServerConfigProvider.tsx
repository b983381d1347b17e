import { useEffect, type PropsWithChildren, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback, ScreenHeader, ScreenLayout } from '../components/common';
import { useSessionUser } from '../hooks/auth/useSessionUser';
import type { CachedCopy } from '../hooks/common/useListedRecord';
import { ServerConfigContext, useServerConfigQuery } from '../hooks/common/useServerConfig';
import type { ServerConfig } from '../types/api';

export type CachedConfig = CachedCopy<ServerConfig>;

type ServerConfigProviderProps = PropsWithChildren<{
  /** Passes the settings to the next user's cache, so that Welcome opens after an offline sign-out. */
  latestConfigRef: RefObject<CachedConfig | null>;
}>;

/** Renders `children` once the server's settings are known, from the cache or from the network. */
export function ServerConfigProvider({
  latestConfigRef,
  children,
}: ServerConfigProviderProps): React.JSX.Element {
  const { t } = useTranslation();
  const user = useSessionUser();
  const configQuery = useServerConfigQuery({
    // For a signed-in user, UserBackgroundSync refetches the settings after Home. Without a user,
    // the request also triggers the write of initialData to storage, even if it fails.
    refetchOnMount: user ? false : 'always',
    initialData: () => latestConfigRef.current?.data,
    initialDataUpdatedAt: () => latestConfigRef.current?.dataUpdatedAt,
  });
  const { data, dataUpdatedAt } = configQuery;

  useEffect(() => {
    latestConfigRef.current = { data, dataUpdatedAt };
  }, [latestConfigRef, data, dataUpdatedAt]);

  if (!data) {
    return (
      <ScreenLayout header={<ScreenHeader title={t('common.appName')} isRoot />}>
        <QueryFallback query={configQuery} />
      </ScreenLayout>
    );
  }
  return <ServerConfigContext value={data}>{children}</ServerConfigContext>;
}
