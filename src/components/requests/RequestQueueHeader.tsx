import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REQUEST_STATUS_TONES } from '../../config/requestTypes';
import { spacing } from '../../config/theme';
import type { RequestQueueFilter, RequestQueueTotals, RequestType } from '../../types/requests';
import { AppText, Card, ChipGroup } from '../common';

const VIEWS = [
  'open',
  'own',
  'unassigned',
  'late',
  'new',
  'accepted',
  'in_progress',
  'done',
  'rejected',
  'cancelled',
] as const;

const COUNTED_VIEWS = [
  { view: 'late', countName: 'lateCount', tone: 'danger' },
  { view: 'new', countName: 'newCount', tone: REQUEST_STATUS_TONES.new },
  { view: 'in_progress', countName: 'inProgressCount', tone: REQUEST_STATUS_TONES.in_progress },
] as const;

export type QueueSelection = { view: (typeof VIEWS)[number]; type?: RequestType };

export function toQueueFilter({ view, type }: QueueSelection): Omit<RequestQueueFilter, 'section'> {
  switch (view) {
    case 'own':
      return { status: 'open', assignee: 'me', type };
    case 'unassigned':
      return { status: 'open', assignee: 'none', type };
    case 'late':
      return { status: 'open', due: 'late', type };
    default:
      return { status: view, type };
  }
}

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
        {COUNTED_VIEWS.map(({ view, countName, tone }) => (
          <Card key={view} onPress={() => onChange({ ...selection, view })} style={styles.count}>
            <AppText variant="caption" color="mutedText" numberOfLines={1} adjustsFontSizeToFit>
              {t(`requestQueue.views.${view}`)}
            </AppText>
            <AppText variant="title" color={totals?.[countName] ? tone : 'mutedText'}>
              {totals?.[countName] ?? '–'}
            </AppText>
          </Card>
        ))}
      </View>
      <ChipGroup
        label={t('requestQueue.filterByStatus')}
        options={VIEWS.map(value => ({ value, label: t(`requestQueue.views.${value}`) }))}
        value={selection.view}
        onChange={view => onChange({ ...selection, view })}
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
