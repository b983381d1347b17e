import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useOpenLocationSettings } from '../../hooks/map/useLocationPermission';
import type { LocationPermission } from '../../types/map';
import { AppText, BottomSheet, Button, IconTile, ListRow } from '../common';

type LocationPermissionSheetProps = {
  permission: LocationPermission;
  isVisible: boolean;
  onDismiss: () => void;
};

export function LocationPermissionSheet({
  permission,
  ...sheetProps
}: LocationPermissionSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const openSystemSettings = useOpenLocationSettings();
  const isGranted = permission === 'granted';

  return (
    <BottomSheet
      {...sheetProps}
      title={t('settings.location')}
      footer={
        <Button
          variant="secondary"
          label={t('location.openSystemSettings')}
          onPress={openSystemSettings}
        />
      }
    >
      <ListRow
        leading={
          <IconTile
            icon={isGranted ? MapPinIcon : MapPinOff}
            tone={isGranted ? 'success' : 'neutral'}
          />
        }
        title={t(`location.permission.${permission}.title`)}
        subtitle={t(`location.permission.${permission}.message`)}
      />
      <AppText color="mutedText">{t('location.purpose')}</AppText>
    </BottomSheet>
  );
}
