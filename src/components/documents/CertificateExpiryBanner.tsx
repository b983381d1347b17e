import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { Banner } from '../common';

type CertificateExpiryBannerProps = { expiresAt: string | null };

/** Renders nothing until the signing certificate is about to expire. */
export function CertificateExpiryBanner({
  expiresAt,
}: CertificateExpiryBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { signingCertificateWarningDays } = useServerConfig().limits;

  if (expiresAt && calendar.countDaysUntil(expiresAt) <= signingCertificateWarningDays) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="warning"
        title={t('documents.signing.expiringTitle', { date: calendar.formatDate(expiresAt) })}
        message={t('documents.signing.expiringMessage')}
      />
    );
  }
  return null;
}
