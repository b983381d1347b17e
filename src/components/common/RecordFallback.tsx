import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import type { ListedRecordQuery } from '../../hooks/common/useListedRecord';
import { EmptyState } from './EmptyState';
import { ScreenFallback } from './ScreenFallback';
import { ScreenHeader } from './ScreenHeader';
import { ScreenLayout } from './ScreenLayout';

type RecordFallbackProps = {
  title: string;
  query: ListedRecordQuery<unknown>;
  notFoundMessage: string;
};

/** A ScreenFallback for a record whose removal is normal, so a 404 offers no retry. */
export function RecordFallback({
  title,
  query,
  notFoundMessage,
}: RecordFallbackProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!query.isNotFound) {
    return <ScreenFallback title={title} query={query} />;
  }

  return (
    <ScreenLayout header={<ScreenHeader title={title} />}>
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('removedRecord.title')}
        message={notFoundMessage}
        action={{ label: t('removedRecord.goBack'), onPress: navigation.goBack }}
      />
    </ScreenLayout>
  );
}
