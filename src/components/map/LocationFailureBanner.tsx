import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useOpenLocationSettings } from '../../hooks/map/useLocationPermission';
import type { LocationFailure } from '../../types/map';
import { Banner, Button } from '../common';

type LocationFailureBannerProps = { failure: LocationFailure };

/** Shows why the location is not available, with a button when the app's system settings can fix it. */
export function LocationFailureBanner({ failure }: LocationFailureBannerProps): React.JSX.Element {
  const { t } = useTranslation();
  const openSystemSettings = useOpenLocationSettings();
  return (
    <>
      <Banner
        icon={MapPinOff}
        tone="warning"
        title={t(`location.failures.${failure}.title`)}
        message={t(`location.failures.${failure}.message`)}
      />
      {failure === 'blocked' && (
        <Button
          variant="text"
          label={t('location.openSystemSettings')}
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
