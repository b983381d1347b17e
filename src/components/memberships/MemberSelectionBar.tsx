import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { MemberSelection } from '../../hooks/memberships/useMemberSelection';
import { Button, Overline } from '../common';

type MemberSelectionBarProps = { selection: MemberSelection; hasNextPage: boolean };

export function MemberSelectionBar({
  selection,
  hasNextPage,
}: MemberSelectionBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const selectedCount = selection.selectedMembers.length;
  const selectAllLabel = hasNextPage
    ? t('members.selectFirst', { total: selection.selectableMembers.length })
    : t('members.selectAll');

  return selectedCount > 0 ? (
    <View style={styles.bar}>
      <Overline>{t('members.selectedCount', { total: selectedCount })}</Overline>
      <Button
        variant="text"
        label={t('members.clearSelection')}
        onPress={selection.clearSelection}
      />
    </View>
  ) : (
    <View style={styles.bar}>
      <Overline>{t('members.waiting')}</Overline>
      <Button variant="text" label={selectAllLabel} onPress={selection.selectAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
});
