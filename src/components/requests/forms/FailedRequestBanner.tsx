import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useUnsentItems } from '../../../hooks/queue/useQueue';
import type { UnsentRequest } from '../../../types/queue';
import { getErrorMessage } from '../../../utils/errorMessages';
import { Banner } from '../../common';

/** Shows why the request in the form is being edited. */
export function FailedRequestBanner({ request }: { request: UnsentRequest }): React.JSX.Element {
  const { t } = useTranslation();
  const isSaved = useUnsentItems().some(
    item => item.clientId === request.clientId && item.savedRecordId,
  );

  if (isSaved || request.unconfirmedVersion) {
    const textKey = `queue.request.editBanner.${isSaved ? 'saved' : 'unconfirmed'}` as const;
    return (
      <Banner
        icon={CircleAlert}
        tone="warning"
        title={t(`${textKey}Title`)}
        message={t(`${textKey}Message`)}
      />
    );
  }
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title={t('queue.request.editBanner.failedTitle')}
      message={getErrorMessage(request.error)}
    />
  );
}
