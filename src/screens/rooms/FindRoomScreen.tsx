import SearchX from 'lucide-react-native/icons/search-x';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { DayPicker } from '../../components/rooms/DayPicker';
import { RoomCard } from '../../components/rooms/RoomCard';
import { RoomSearchFields, type RoomSearchValues } from '../../components/rooms/RoomSearchFields';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useSelectedDate } from '../../hooks/common/useSelectedDate';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useFreeRooms } from '../../hooks/rooms/useRooms';
import type { ScreenProps } from '../../types/navigation';
import { MINUTE_MS } from '../../utils/dates';
import { hasRole } from '../../utils/memberships/memberships';
import { getDefaultSearchStart } from '../../utils/rooms/bookings';
import { formatTimeRange } from '../../utils/timeRanges';
import { validateCount } from '../../utils/validation';

export function FindRoomScreen({ navigation }: ScreenProps<'FindRoom'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const calendar = useCalendar();
  const nowMs = useCurrentTime();
  const { limits } = useServerConfig();
  const defaultStart = getDefaultSearchStart(limits.bookingStepMinutes, calendar);
  const [date, setDate] = useSelectedDate(defaultStart.date);
  const { control } = useForm<RoomSearchValues>({
    defaultValues: { time: defaultStart.time, durationMinutes: '60', personCount: '2' },
  });
  const [time, durationMinutes, personCount] = useWatch({
    control,
    name: ['time', 'durationMinutes', 'personCount'],
  });

  const today = calendar.getToday();
  const start = calendar.toTimestamp(date, time);
  const end = new Date(Date.parse(start) + Number(durationMinutes) * MINUTE_MS).toISOString();
  const errorMessage =
    Date.parse(start) <= nowMs
      ? t('fieldErrors.booking_in_past')
      : validateCount(personCount.trim(), limits.roomMaxCapacity);
  const roomsQuery = useFreeRooms({ start, end, minCapacity: Number(personCount) }, !errorMessage);

  if (!hasRole(user, 'office', 'member')) {
    return <UnavailableScreen title={t('rooms.search.title')} />;
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('rooms.search.title')} subtitle={t('rooms.title')} />}
      isScrollable={false}
    >
      <PagedList
        query={errorMessage ? { ...roomsQuery, data: [] } : roomsQuery}
        header={
          <>
            <DayPicker
              date={date}
              minDate={today}
              maxDate={calendar.addDays(today, limits.bookingMaxDaysAhead)}
              onChange={setDate}
            />
            <RoomSearchFields control={control} />
          </>
        }
        getGroupTitle={() =>
          t('rooms.search.free', { times: formatTimeRange({ start, end }, calendar) })
        }
        renderItem={room => (
          <RoomCard
            room={room}
            onPress={() => navigation.navigate('BookRoom', { roomId: room.id, start, end })}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            tone="office"
            title={t(errorMessage ? 'rooms.search.invalidTitle' : 'rooms.search.emptyTitle')}
            message={errorMessage ?? t('rooms.search.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
