import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REQUEST_STATUS_TONES } from '../../config/requestTypes';
import { spacing } from '../../config/theme';
import type { RequestQueueFilter, RequestQueueTotals, RequestType } from '../../types/requests';
import { AppText, Card, ChipGroup } from '../common';

const STATUSES = ['new', 'accepted', 'in_progress', 'done', 'rejected', 'cancelled'] as const;

const COUNTED_STATUSES = [
  ['new', 'newCount'],
  ['accepted', 'acceptedCount'],
  ['in_progress', 'inProgressCount'],
] as const;

export type QueueSelection = Pick<RequestQueueFilter, 'status' | 'type'>;

type RequestQueueHeaderProps = {
  totals: RequestQueueTotals | undefined;
  types: RequestType[];
  selection: QueueSelection;
  onChange: (selection: QueueSelection) => void;
};

export function RequestQueueHeader({
  totals,
  types,
  selection,
  onChange,
}: RequestQueueHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.counts}>
        {COUNTED_STATUSES.map(([status, countName]) => (
          <Card
            key={status}
            onPress={() => onChange({ ...selection, status })}
            style={styles.count}
          >
            <AppText variant="caption" color="mutedText" numberOfLines={1} adjustsFontSizeToFit>
              {t(`requests.status.${status}`)}
            </AppText>
            <AppText variant="title" color={REQUEST_STATUS_TONES[status]}>
              {totals?.[countName] ?? '–'}
            </AppText>
          </Card>
        ))}
      </View>
      <ChipGroup<QueueSelection['status']>
        label={t('requestQueue.filterByStatus')}
        options={[
          { value: 'open', label: t('requestQueue.open') },
          ...STATUSES.map(value => ({ value, label: t(`requests.status.${value}`) })),
        ]}
        value={selection.status}
        onChange={status => onChange({ ...selection, status })}
      />
      {types.length > 1 && (
        <ChipGroup
          label={t('requestQueue.filterByType')}
          options={[
            { value: undefined, label: t('requestQueue.allTypes') },
            ...types.map(value => ({ value, label: t(`requests.types.${value}`) })),
          ]}
          value={selection.type}
          onChange={type => onChange({ ...selection, type })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: spacing.sm },
  count: { flex: 1, gap: 0, padding: spacing.md, paddingRight: spacing.xs },
});
