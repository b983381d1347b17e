import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ConfirmDialog,
  IconTile,
  ListRow,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useDeleteGuestData } from '../../hooks/users/useDeleteGuestData';
import { showToast } from '../../utils/toasts';

const EFFECTS = [
  { name: 'reports', icon: MapPin },
  { name: 'chat', icon: MessageCircle },
  { name: 'phone', icon: Smartphone },
] as const;

export function DeleteGuestDataScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const deleteGuestData = useDeleteGuestData();
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await deleteGuestData.mutateAsync();
    showToast(t('guestDeletion.done'));
  });

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('guestDeletion.title')} />}
      footer={
        <Button variant="destructive" label={t('guestDeletion.action')} onPress={openDialog} />
      }
    >
      <Card title={t('settings.deletion.effectsTitle')}>
        {EFFECTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone="danger" />}
            title={t(`guestDeletion.effects.${name}.title`)}
            subtitle={t(`guestDeletion.effects.${name}.message`)}
          />
        ))}
      </Card>
      <ConfirmDialog
        {...dialogProps}
        title={t('guestDeletion.dialogTitle')}
        message={t('guestDeletion.dialogMessage')}
        confirmLabel={t('settings.deletion.confirm')}
      />
    </ScreenLayout>
  );
}
