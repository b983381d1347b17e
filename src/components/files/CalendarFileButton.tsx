import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useShareRemoteFile } from '../../hooks/files/useShareRemoteFile';
import { Button } from '../common';

type CalendarFileButtonProps = {
  resource: 'bookings' | 'events';
  recordId: string;
  baseName: string;
};

export function CalendarFileButton({
  resource,
  recordId,
  baseName,
}: CalendarFileButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareFile = useShareRemoteFile();
  const path = `/${resource}/${recordId}/calendar`;

  return (
    <Button
      variant="secondary"
      icon={CalendarPlus}
      label={t('files.shareCalendar')}
      isDisabled={!isOnline}
      isLoading={shareFile.isPending}
      onPress={() => shareFile.mutate({ path, name: `${baseName}.ics`, mimeType: 'text/calendar' })}
    />
  );
}
