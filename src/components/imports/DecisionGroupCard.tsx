import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type {
  ImportDecision,
  ImportDecisionAnswer,
  ImportDecisionGroup,
} from '../../types/imports';
import { formatAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common';
import { DecisionChips } from './DecisionChips';
import { ExpandableListCard } from './ExpandableListCard';
import { ImportRecordItem } from './ImportRecordItem';

type DecisionGroupCardProps = {
  group: ImportDecisionGroup;
  onAnswer: (answer: ImportDecisionAnswer) => void;
};

export function DecisionGroupCard({ group, onAnswer }: DecisionGroupCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { kind, decisionCount: count, commonAction, decisions } = group;
  const allLabel = t('imports.decisions.all', { count });

  function formatReason({ similarRecord, email }: ImportDecision): string {
    if (!similarRecord) {
      return t(`imports.decisions.${kind}.reason`, { subject: email });
    }
    const { name, details, dueDate, amount, voidReason } = similarRecord;
    const subject = joinDetails(
      name,
      dueDate && t('imports.due', { date: calendar.formatDate(dueDate) }),
      amount && formatAmount(amount, currency),
      ...details,
    );
    return t(`imports.decisions.${kind}.reason`, { subject, voidReason });
  }

  return (
    <ExpandableListCard
      title={t('imports.decisions.title')}
      items={decisions}
      totalCount={count}
      renderItem={decision => (
        <View style={styles.decision}>
          <ImportRecordItem record={decision.record} />
          <AppText variant="captionMedium" color="warning">
            {formatReason(decision)}
          </AppText>
          <DecisionChips
            label={joinDetails(decision.record.accountName, decision.email)}
            group={group}
            selectedAction={decision.action}
            onSelect={action => onAnswer({ kind, key: decision.key, action })}
          />
        </View>
      )}
    >
      <AppText role="heading" variant="heading">
        {t(`imports.decisions.${kind}.title`, { count })}
      </AppText>
      <AppText color="mutedText">{t(`imports.decisions.${kind}.message`)}</AppText>
      {count > 1 && (
        <View style={styles.allDecisions}>
          <AppText variant="label">{allLabel}</AppText>
          <DecisionChips
            label={allLabel}
            group={group}
            selectedAction={commonAction}
            onSelect={action => onAnswer({ kind, action })}
          />
        </View>
      )}
    </ExpandableListCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  decision: { gap: spacing.xs },
  allDecisions: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
