import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useAssignees } from '../../hooks/requests/useWorkLists';
import type { RequestDetail } from '../../types/requests';
import { joinDetails } from '../../utils/text';
import { BottomSheet, Button, Card, EmptyState, OptionRow, PagedList } from '../common';

type AssigneeSheetProps = {
  request: RequestDetail;
  onSelect: (assigneeId: string | null) => void;
  onDismiss: () => void;
};

export function AssigneeSheet({
  request,
  onSelect,
  onDismiss,
}: AssigneeSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const assigneesQuery = useAssignees(request.section);

  return (
    <BottomSheet
      isVisible
      title={t('requests.assign.title')}
      isScrollable={false}
      onDismiss={onDismiss}
    >
      <PagedList
        query={assigneesQuery}
        header={
          request.assigneeId !== null && (
            <Button
              variant="secondary"
              label={t('requests.assign.remove')}
              onPress={() => onSelect(null)}
            />
          )
        }
        renderItem={({ id, name, isExecutor, openJobCount }) => (
          <Card style={styles.option}>
            <OptionRow
              role="radio"
              title={name}
              subtitle={joinDetails(
                t(isExecutor ? 'roles.executor.name' : 'roles.staff.name'),
                t('requests.assign.openJobs', { count: openJobCount }),
              )}
              isSelected={id === request.assigneeId}
              onPress={() => onSelect(id)}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t('requests.assign.emptyTitle')}
            message={t('requests.assign.emptyMessage')}
          />
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: spacing.xs },
});
