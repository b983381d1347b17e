import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import type { PermissionStatus } from '../../types/notifications';
import type { Tone } from '../../types/theme';
import { Button, Card, IconTile, ListRow } from '../common';

const STATUS_APPEARANCE: Record<PermissionStatus, { icon: LucideIcon; tone: Tone }> = {
  granted: { icon: BellRing, tone: 'success' },
  denied: { icon: BellOff, tone: 'warning' },
  undetermined: { icon: Bell, tone: 'info' },
};

type PermissionCardProps = {
  status: PermissionStatus;
  onChange: () => void;
};

export function PermissionCard({ status, onChange }: PermissionCardProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        leading={<IconTile {...STATUS_APPEARANCE[status]} />}
        title={t(`notificationSettings.permission.${status}.title`)}
        subtitle={t(`notificationSettings.permission.${status}.message`)}
      />
      {status === 'undetermined' ? (
        <Button label={t('notificationSettings.allowAlerts')} onPress={onChange} />
      ) : (
        <Button
          variant="secondary"
          label={t('notificationSettings.openSystemSettings')}
          onPress={onChange}
        />
      )}
    </Card>
  );
}
