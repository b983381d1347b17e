import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import type { RequestDetail } from '../../types/requests';
import { MenuCard } from '../common';
import { AssigneeSheet } from './AssigneeSheet';

type AssignmentCardProps = { request: RequestDetail };

export function AssignmentCard({ request }: AssignmentCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const command = useRequestCommand(request.id, { showsErrorToast: true });
  const isAssigned = request.assigneeId !== null;
  const hint = t(isAssigned ? 'requests.assignee' : 'requests.unassigned');

  function assignRequest(assigneeId: string | null): void {
    setIsChoosing(false);
    command.mutate({ action: 'assign', body: { assigneeId } });
  }

  return (
    <View>
      <MenuCard
        items={[
          {
            icon: isAssigned ? UserRoundCheck : UserRoundPlus,
            tone: isAssigned ? 'success' : 'info',
            title: request.assigneeName ?? t('requests.assign.action'),
            subtitle: command.isPending ? t('requests.assign.saving') : hint,
            onPress: () => setIsChoosing(true),
          },
        ]}
      />
      {isChoosing && (
        <AssigneeSheet
          request={request}
          onSelect={assignRequest}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
