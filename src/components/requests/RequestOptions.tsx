import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import type { RequestDetail } from '../../types/requests';
import { needsWork } from '../../utils/requests/priorities';
import { IconButton, MenuSheet, type MenuItem } from '../common';

type RequestOptionsProps = { request: RequestDetail };

/** A header button for the rarer actions of staff and assignees. Renders nothing for others. */
export function RequestOptions({ request }: RequestOptionsProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { id: requestId, number, actions, isUrgent, isDuplicate } = request;
  const command = useRequestCommand(requestId, { showsErrorToast: true });

  const items: MenuItem[] = [];
  if (actions.includes('set_urgency')) {
    const option = isUrgent ? 'unmarkUrgent' : 'markUrgent';
    items.push({
      icon: TriangleAlert,
      tone: 'warning',
      title: t(`requests.options.${option}`),
      subtitle: t(`requests.options.${option}Hint`),
      onPress: () => command.mutate({ action: 'set-urgency', body: { isUrgent: !isUrgent } }),
    });
  }
  if (actions.includes('add_note')) {
    items.push({
      icon: Lock,
      title: t('requests.note.title'),
      subtitle: t('requests.note.listHint'),
      onPress: () => navigation.navigate('AddStaffNote', { requestId }),
    });
  }
  if (actions.includes('mark_duplicate') && !isDuplicate) {
    items.push({
      icon: Copy,
      tone: 'neutral',
      title: t('requests.duplicate.title'),
      subtitle: t('requests.options.markDuplicateHint'),
      onPress: () => navigation.navigate('MarkDuplicate', { requestId }),
    });
  }
  if (actions.includes('mark_duplicate') && isDuplicate) {
    items.push({
      icon: Undo2,
      tone: 'neutral',
      title: t('requests.options.unmarkDuplicate'),
      subtitle: t('requests.options.unmarkDuplicateHint'),
      onPress: () => command.mutate({ action: 'unmark-duplicate' }),
    });
  }
  // The footer has this action while the request needs work.
  if (actions.includes('reject') && !needsWork(request)) {
    items.push({
      icon: X,
      tone: 'danger',
      title: t('requests.reject.title'),
      onPress: () => navigation.navigate('RejectRequest', { requestId }),
    });
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('requests.options.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('requests.options.title', { number })}
          items={items}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
