import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFallback, UnavailableScreen } from '../../components/common';
import { RequestForm } from '../../components/requests/forms/RequestForm';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useQueueEntries } from '../../hooks/queue/useQueue';
import { useOptionalRequest } from '../../hooks/requests/useRequestDetail';
import { useRequestTypes } from '../../hooks/requests/useRequestTypes';
import { useSubmitRequest } from '../../hooks/requests/useSubmitRequest';
import type { LocalFile } from '../../types/files';
import type { ScreenProps } from '../../types/navigation';
import type { UnsentRequest } from '../../types/queue';
import type { CommonRequestValues, RequestDraft, ServiceRequest } from '../../types/requests';
import { getOwnAccounts, type OwnAccount } from '../../utils/memberships/memberships';
import { openQueuedRequestList, openSentRequest } from '../../utils/requests/formNavigation';
import { showToast } from '../../utils/toasts';

/** A user with several accounts gets no default, so that no request is for the wrong child. */
function getCommonValues(
  accounts: OwnAccount[],
  failedRequest: UnsentRequest | undefined,
  previousRequest: ServiceRequest | undefined,
): CommonRequestValues {
  const source = failedRequest?.payload ?? previousRequest;
  const account =
    accounts.length === 1
      ? accounts[0]
      : accounts.find(({ id }) => id === source?.billingAccountId);
  return {
    billingAccountId: account?.id ?? '',
    photos: failedRequest?.photos.map(({ file }) => file) ?? [],
  };
}

export function RequestFormScreen({
  route,
  navigation,
}: ScreenProps<'RequestForm'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, type, draft: failedClientId, followUpOf } = route.params;
  const user = useSessionUser();
  const offeredTypes = useRequestTypes(section);
  const entries = useQueueEntries('request');
  // The entry leaves the queue during the submission, while the form is still visible.
  const [failedRequest] = useState(() => entries.find(entry => entry.clientId === failedClientId));
  const previousRequestQuery = useOptionalRequest(followUpOf);
  const previousRequest = previousRequestQuery.data;
  const submitRequest = useSubmitRequest(failedRequest?.clientId);

  async function submitDraft(draft: RequestDraft, photos: LocalFile[]): Promise<void> {
    const result = await submitRequest(draft, photos);
    showToast(t(`requestForms.${result.status}`));
    if (result.status === 'sent') {
      openSentRequest(navigation, route.key, result.record.id);
    } else {
      openQueuedRequestList(navigation, route.key);
    }
  }

  // The route parameters can come from a deep link.
  if (!offeredTypes.includes(type) && !failedRequest) {
    return <UnavailableScreen title={t('requestForms.newRequest')} />;
  }
  if (followUpOf && !previousRequest) {
    return <ScreenFallback title={t('requestForms.newRequest')} query={previousRequestQuery} />;
  }
  return (
    <RequestForm
      section={section}
      type={type}
      commonValues={getCommonValues(getOwnAccounts(user, section), failedRequest, previousRequest)}
      failedRequest={failedRequest}
      previousRequest={previousRequest}
      onSubmit={submitDraft}
    />
  );
}
