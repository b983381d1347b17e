import MapPinIcon from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapViewHandle } from '../../platform/mapTypes';
import type { MapMarker } from '../../types/map';
import { formatPoint } from '../../utils/map/mapProjection';
import { isInDistrict } from '../../utils/map/mapTiles';
import { AppText, Card, IconTile, ListRow, Touchable } from '../common';
import { MapModal } from './MapModal';
import { MapPreview } from './MapPreview';

const PREVIEW_HEIGHT = 230;

type MapCardProps = PropsWithChildren<{
  title?: string;
  markers: MapMarker[];
}>;

/** A still map that stays fitted to `markers` and opens full screen. `children` follow the map. */
export function MapCard({ title, markers, children }: MapCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const [isOpen, setIsOpen] = useState(false);
  const visibleMarkers = markers.filter(({ point }) => isInDistrict(point));
  const outsideMarkers = markers.filter(({ point }) => !isInDistrict(point));

  return (
    <Card title={title}>
      <View>
        <MapPreview
          label={t('map.openLabel', { labels: markers.map(({ label }) => label).join(', ') })}
          markers={visibleMarkers}
          height={PREVIEW_HEIGHT}
          actionIcon={Maximize2}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <MapModal
            title={title ?? t('map.title')}
            mapRef={mapRef}
            markers={visibleMarkers}
            onDismiss={() => setIsOpen(false)}
            footer={visibleMarkers.map(({ point, label, tone }) => (
              <Touchable key={label} onPress={() => mapRef.current?.showPoint(point)}>
                <ListRow
                  leading={<IconTile icon={MapPinIcon} tone={tone} />}
                  title={label}
                  subtitle={formatPoint(point)}
                />
              </Touchable>
            ))}
          />
        )}
      </View>
      {outsideMarkers.map(({ label }) => (
        <AppText key={label} variant="caption" color="mutedText">
          {t('map.markerOutside', { label })}
        </AppText>
      ))}
      {children}
    </Card>
  );
}
