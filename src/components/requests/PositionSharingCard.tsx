import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { usePositionSharing } from '../../hooks/requests/usePositionSharing';
import { Banner, Card, SwitchRow } from '../common';
import { LocationFailureBanner } from '../map/LocationFailureBanner';

type PositionSharingCardProps = { requestId: string };

export function PositionSharingCard({ requestId }: PositionSharingCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isSharing, isDeletionDeferred, failure, setIsSharing } = usePositionSharing(requestId);
  return (
    <Card>
      <SwitchRow
        title={t('requests.position.share')}
        subtitle={t('requests.position.shareHint')}
        isOn={isSharing}
        onChange={setIsSharing}
      />
      {failure && <LocationFailureBanner failure={failure} />}
      {isDeletionDeferred && (
        <Banner icon={WifiOff} tone="warning" message={t('requests.position.removalPending')} />
      )}
    </Card>
  );
}
