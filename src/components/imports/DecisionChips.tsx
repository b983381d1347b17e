import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { ImportDecision, ImportDecisionGroup } from '../../types/imports';
import { Chip } from '../common';

type DecisionChipsProps = {
  /** Names the group for screen readers. */
  label: string;
  group: ImportDecisionGroup;
  selectedAction: ImportDecision['action'] | undefined;
  onSelect: (action: ImportDecision['action']) => void;
};

export function DecisionChips({
  label,
  group,
  selectedAction,
  onSelect,
}: DecisionChipsProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {group.actions.map(action => (
        <Chip
          key={action}
          label={t(
            action === 'merge'
              ? 'imports.decisions.merge'
              : `imports.decisions.${group.kind}.${action}`,
          )}
          isSelected={action === selectedAction}
          onPress={() => onSelect(action)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
