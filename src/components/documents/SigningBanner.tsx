import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { SigningState } from '../../types/documents';
import { formatCountdown } from '../../utils/documents/documents';
import { Banner } from '../common';

type SigningBannerProps = { state: SigningState };

/** Explains why signing is impossible. It renders nothing otherwise. */
export function SigningBanner({ state }: SigningBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { signingLockMinutes } = useServerConfig().limits;

  if (!state.isAvailable) {
    return (
      <Banner
        icon={CircleAlert}
        tone="warning"
        title={t('documents.signing.unavailableTitle')}
        message={t('documents.signing.unavailableMessage')}
      />
    );
  }
  if (state.remainingLockSeconds > 0) {
    return (
      <Banner
        icon={Lock}
        tone="danger"
        title={t('documents.signing.lockedTitle', { minutes: signingLockMinutes })}
        message={t('documents.signing.lockedMessage', {
          time: formatCountdown(state.remainingLockSeconds),
        })}
      />
    );
  }
  return null;
}
