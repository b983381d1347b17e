import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ScreenHeader } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';

type RemovedRecordScreenProps = { title: string; message: string };

/** Replaces the screen of a record that answers 404, where removal is normal and a retry cannot help. */
export function RemovedRecordScreen({
  title,
  message,
}: RemovedRecordScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<ScreenHeader title={title} />}>
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('removedRecord.title')}
        message={message}
        action={{ label: t('removedRecord.goBack'), onPress: navigation.goBack }}
      />
    </ScreenLayout>
  );
}
