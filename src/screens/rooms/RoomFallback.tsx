import { useTranslation } from 'react-i18next';
import { RemovedRecordScreen, ScreenFallback } from '../../components/common';
import type { ListedRecordQuery } from '../../hooks/common/useListedRecord';
import type { Room } from '../../types/rooms';

type RoomFallbackProps = { title: string; query: ListedRecordQuery<Room> };

/** A whole screen for a room that is loading, failed to load or was removed. */
export function RoomFallback({ title, query }: RoomFallbackProps): React.JSX.Element {
  const { t } = useTranslation();
  return query.isNotFound ? (
    <RemovedRecordScreen title={title} message={t('rooms.notFound')} />
  ) : (
    <ScreenFallback title={title} query={query} />
  );
}
