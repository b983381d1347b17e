import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { NextRunCard } from '../../components/schedules/NextRunCard';
import { PeriodList } from '../../components/schedules/PeriodList';
import { PeriodPreviewSheet } from '../../components/schedules/PeriodPreviewSheet';
import { ScheduleActionButton } from '../../components/schedules/ScheduleActionButton';
import { ScheduleBanner } from '../../components/schedules/ScheduleBanner';
import { ScheduleTermsCard } from '../../components/schedules/ScheduleTermsCard';
import { useRefreshSchedules, useSchedule } from '../../hooks/schedules/useSchedules';
import type { ScreenProps } from '../../types/navigation';
import { findNextPeriod } from '../../utils/schedules/schedules';

export function ScheduleDetailScreen({
  route,
  navigation,
}: ScreenProps<'ScheduleDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { scheduleId } = route.params;
  const scheduleQuery = useSchedule(scheduleId);
  const refreshSchedules = useRefreshSchedules();
  const [previewedDate, setPreviewedDate] = useState<string | null>(null);

  if (!scheduleQuery.data) {
    return <ScreenFallback title={t('schedules.schedule')} query={scheduleQuery} />;
  }
  const schedule = scheduleQuery.data;
  const nextPeriod = findNextPeriod(schedule);
  const mainAction = schedule.status === 'paused' ? 'resume' : 'pause';
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('schedules.edit')}
      onPress={() => navigation.navigate('EditSchedule', { scheduleId })}
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={schedule.title}
          subtitle={t('schedules.schedule')}
          action={schedule.status !== 'ended' && editButton}
        />
      }
      // The key closes an open dialog when another manager pauses or resumes the schedule.
      footer={
        nextPeriod && (
          <ScheduleActionButton key={mainAction} schedule={schedule} action={mainAction} />
        )
      }
      onRefresh={refreshSchedules}
    >
      <StaleDataBanner query={scheduleQuery} />
      <ScheduleBanner schedule={schedule} />
      {nextPeriod && (
        <NextRunCard
          schedule={schedule}
          period={nextPeriod}
          onPreview={() => setPreviewedDate(nextPeriod.dueDate)}
        />
      )}
      <ScheduleTermsCard schedule={schedule} />
      {schedule.periods.length > 0 && (
        <PeriodList schedule={schedule} onPreview={setPreviewedDate} />
      )}
      {nextPeriod && <ScheduleActionButton schedule={schedule} action="end" />}
      {previewedDate !== null && (
        <PeriodPreviewSheet
          schedule={schedule}
          dueDate={previewedDate}
          onDismiss={() => setPreviewedDate(null)}
        />
      )}
    </ScreenLayout>
  );
}
