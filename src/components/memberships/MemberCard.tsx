import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Member } from '../../types/memberships';
import { describeRole, getMemberName, needsIdentityCheck } from '../../utils/memberships/members';
import { isBillingHidden } from '../../utils/memberships/memberships';
import { AppText, Avatar, Badge, Card, Icon, ListRow, SelectionMark, Touchable } from '../common';

type MemberCardProps = {
  member: Member;
  /** Replaces the avatar with a checkbox. */
  selection?: { isSelected: boolean; onToggle: () => void };
  onPress: () => void;
};

export function MemberCard({ member, selection, onPress }: MemberCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const name = getMemberName(member);
  const hasBadge = selection ? needsIdentityCheck(member) : member.status === 'pending';

  return (
    <Card style={styles.card}>
      {selection && (
        <Touchable
          role="checkbox"
          aria-label={t('members.selectMember', { name })}
          aria-checked={selection.isSelected}
          onPress={selection.onToggle}
          style={styles.checkbox}
        >
          <SelectionMark shape="checkbox" isSelected={selection.isSelected} />
        </Touchable>
      )}
      <Touchable onPress={onPress} style={[styles.row, selection && styles.rowAfterCheckbox]}>
        {!selection && <Avatar name={name} />}
        <View style={styles.text}>
          <ListRow isClamped title={name} subtitle={describeRole(member)} />
          <AppText variant="caption" color="mutedText" numberOfLines={2}>
            {member.email ?? member.phone}
          </AppText>
          {hasBadge && (
            <View style={styles.badge}>
              <Badge
                tone="warning"
                label={t(selection ? 'members.checkIdentity' : 'memberships.status.pending')}
              />
            </View>
          )}
          {isBillingHidden(member) && (
            <View style={styles.badge}>
              <Badge tone="neutral" label={t('billingAccess.hidden')} />
            </View>
          )}
        </View>
        <Icon icon={ChevronRight} color="mutedText" size={18} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  checkbox: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  rowAfterCheckbox: { paddingLeft: 0 },
  text: { flex: 1, gap: 2 },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
});
