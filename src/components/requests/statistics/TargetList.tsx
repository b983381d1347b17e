import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REQUEST_TYPE_APPEARANCE } from '../../../config/requestTypes';
import { useRequestTargets, useSetRequestTarget } from '../../../hooks/requests/useRequestTargets';
import type { Section } from '../../../types/api';
import type { RequestTarget } from '../../../types/requests';
import { DAY_MINUTES, HOUR_MINUTES } from '../../../utils/dates';
import { formatLongDuration } from '../../../utils/requests/priorities';
import { AppText, BottomSheet, MenuCard, OptionRow, Overline, QueryFallback } from '../../common';

const TARGET_OPTIONS_MINUTES = [
  15,
  30,
  ...[1, 2, 4, 8].map(hourCount => hourCount * HOUR_MINUTES),
  ...[1, 2, 3, 5, 7, 14, 30].map(dayCount => dayCount * DAY_MINUTES),
];

const SKELETON_BLOCK_HEIGHTS = [200];

type TargetListProps = { section: Section };

export function TargetList({ section }: TargetListProps): React.JSX.Element {
  const { t } = useTranslation();
  const targetsQuery = useRequestTargets(section);
  const setTarget = useSetRequestTarget(section);
  const [editedType, setEditedType] = useState<RequestTarget['type'] | null>(null);
  const editedTarget = targetsQuery.data?.find(({ type }) => type === editedType);

  function describeTarget({ type, minutes }: RequestTarget): string {
    return setTarget.isPending && setTarget.variables.type === type
      ? t('requestStatistics.saving')
      : t('requestStatistics.target', { context: type, duration: formatLongDuration(minutes) });
  }

  function saveTarget(target: RequestTarget): void {
    setEditedType(null);
    setTarget.mutate(target);
  }

  if (!targetsQuery.data) {
    return <QueryFallback query={targetsQuery} blockHeights={SKELETON_BLOCK_HEIGHTS} />;
  }
  return (
    <>
      <Overline>{t('requestStatistics.targets')}</Overline>
      <MenuCard
        items={targetsQuery.data.map(target => ({
          ...REQUEST_TYPE_APPEARANCE[target.type],
          title: t(`requests.types.${target.type}`),
          subtitle: describeTarget(target),
          onPress: () => setEditedType(target.type),
        }))}
      />
      <AppText variant="caption" color="mutedText">
        {t('requestStatistics.targetsHint')}
      </AppText>
      {editedTarget && (
        <BottomSheet
          isVisible
          title={t('requestStatistics.targetOf', {
            type: t(`requests.types.${editedTarget.type}`),
          })}
          onDismiss={() => setEditedType(null)}
        >
          <AppText color="mutedText">{t('requestStatistics.changeHint')}</AppText>
          <View role="radiogroup" aria-label={t('requestStatistics.targets')}>
            {TARGET_OPTIONS_MINUTES.map(minutes => (
              <OptionRow
                key={minutes}
                role="radio"
                title={formatLongDuration(minutes)}
                isSelected={minutes === editedTarget.minutes}
                onPress={() => saveTarget({ type: editedTarget.type, minutes })}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
