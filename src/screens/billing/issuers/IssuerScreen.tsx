import { useTranslation } from 'react-i18next';
import { IssuerForm } from '../../../components/billing/issuers/IssuerForm';
import { ScreenFallback, UnavailableScreen } from '../../../components/common';
import { useCurrentUser } from '../../../hooks/auth/useCurrentUser';
import { useIssuerEditor } from '../../../hooks/billing/issuers/useIssuer';
import type { IssuerFields } from '../../../types/issuers';
import type { ScreenProps } from '../../../types/navigation';
import { closeScreen } from '../../../utils/navigation';
import { showToast } from '../../../utils/toasts';

export function IssuerScreen({ route, navigation }: ScreenProps<'Issuer'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { section } = route.params;
  const { query: issuerQuery, remoteChanges, saveRecord } = useIssuerEditor(section);

  async function saveIssuer(fields: IssuerFields): Promise<void> {
    await saveRecord(fields);
    showToast(t('issuers.saved'));
    closeScreen(navigation);
  }

  if (!user?.roles.includes('admin')) {
    return <UnavailableScreen title={t('issuers.title')} />;
  }
  if (!issuerQuery.data) {
    return <ScreenFallback title={t('issuers.title')} query={issuerQuery} />;
  }
  return (
    <IssuerForm
      section={section}
      issuer={issuerQuery.data}
      remoteChanges={remoteChanges}
      onSubmit={saveIssuer}
    />
  );
}
