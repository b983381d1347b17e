import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQueue } from '../../hooks/queue/useQueue';
import type { UnsentRequest } from '../../types/queue';
import { Overline } from '../common';
import { UnsentRequestCard } from './UnsentRequestCard';

const GROUPS = ['conflict', 'unconfirmed', 'unsent'] as const;

function getGroup({
  status,
  savedRecordId,
  unconfirmedVersion,
}: UnsentRequest): (typeof GROUPS)[number] {
  if (savedRecordId) {
    return 'conflict';
  }
  return unconfirmedVersion && status !== 'sending' ? 'unconfirmed' : 'unsent';
}

/** The requests in the offline queue, grouped by what is known of their arrival. */
export function UnsentRequests({ requests }: { requests: UnsentRequest[] }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useQueue();

  function renderCard(request: UnsentRequest): React.JSX.Element {
    const {
      clientId,
      payload: { section, type },
    } = request;
    return (
      <UnsentRequestCard
        key={clientId}
        request={request}
        onRetry={() => queue.retryItem(clientId)}
        onEdit={() => navigation.navigate('RequestForm', { section, type, draft: clientId })}
        onDiscard={() => queue.discardItem(clientId)}
        onOpenSaved={requestId => navigation.navigate('RequestDetail', { requestId })}
      />
    );
  }

  // In one flat list, a card keeps its open dialog when it moves to another group.
  const rows = GROUPS.flatMap(group => {
    const cards = requests.filter(request => getGroup(request) === group).map(renderCard);
    const heading = <Overline key={group}>{t(`queue.request.groups.${group}`)}</Overline>;
    return cards.length > 0 ? [heading, ...cards] : [];
  });
  return <>{rows}</>;
}
