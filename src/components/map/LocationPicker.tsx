import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePointSelection } from '../../hooks/map/usePointSelection';
import type { MapViewHandle } from '../../platform/mapTypes';
import type { MapMarker, MapPoint } from '../../types/map';
import { formatPoint } from '../../utils/map/mapProjection';
import { AppText, Button } from '../common';
import { LocationFailureBanner } from './LocationFailureBanner';
import { MapModal } from './MapModal';

type LocationPickerProps = {
  title: string;
  initialPoint: MapPoint | null;
  listMarkers: (selectedPoint: MapPoint | null) => MapMarker[];
  onConfirm: (point: MapPoint) => void;
  onDismiss: () => void;
};

export function LocationPicker({
  title,
  initialPoint,
  listMarkers,
  onConfirm,
  onDismiss,
}: LocationPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const { point, failure, isLocating, selectPoint, selectUserPosition } =
    usePointSelection(initialPoint);

  return (
    <MapModal
      title={title}
      mapRef={mapRef}
      markers={listMarkers(point)}
      notice={failure && <LocationFailureBanner failure={failure} />}
      onPressMap={selectPoint}
      onDismiss={onDismiss}
      footer={
        <>
          <AppText aria-live="polite" variant="captionMedium" color="mutedText" align="center">
            {point ? t('map.markedAt', { coordinates: formatPoint(point) }) : t('map.pickHint')}
          </AppText>
          <Button
            variant="secondary"
            icon={LocateFixed}
            label={t('map.useMyLocation')}
            isLoading={isLocating}
            onPress={() => selectUserPosition(position => mapRef.current?.showPoint(position))}
          />
          <Button
            label={t('map.confirm')}
            isDisabled={!point}
            onPress={() => point && onConfirm(point)}
          />
        </>
      }
    />
  );
}
