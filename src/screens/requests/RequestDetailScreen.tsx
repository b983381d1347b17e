import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { RequestChatLink } from '../../components/chats/RequestChatLink';
import {
  Banner,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { AssignmentCard } from '../../components/requests/AssignmentCard';
import { ConfirmedRequestButton } from '../../components/requests/ConfirmedRequestButton';
import { PassCard } from '../../components/requests/PassCard';
import { PositionSharingCard } from '../../components/requests/PositionSharingCard';
import { RequestConversation } from '../../components/requests/RequestConversation';
import { RequestDocuments } from '../../components/requests/RequestDocuments';
import { RequestFieldsCard } from '../../components/requests/RequestFieldsCard';
import { hasFooterActions, RequestFooter } from '../../components/requests/RequestFooter';
import { RequestLinks } from '../../components/requests/RequestLinks';
import { RequestMapCard } from '../../components/requests/RequestMapCard';
import { RequestOptions } from '../../components/requests/RequestOptions';
import { RequestTimeline } from '../../components/requests/RequestTimeline';
import { StaffNotes } from '../../components/requests/StaffNotes';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useRequestDetail } from '../../hooks/requests/useRequestDetail';
import type { ScreenProps } from '../../types/navigation';
import { isOpenStatus } from '../../utils/requests/priorities';
import { listRequestEvents } from '../../utils/requests/requestDetails';
import { formatRequestReference, isPassUsable } from '../../utils/requests/requests';

export function RequestDetailScreen({
  route,
  navigation,
}: ScreenProps<'RequestDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const requestQuery = useRequestDetail(requestId);
  // Rerenders the screen, so that a pass expires while it is open.
  useCurrentTime();

  if (!requestQuery.data) {
    return <ScreenFallback title={t('requests.request')} query={requestQuery} />;
  }
  const request = requestQuery.data;
  const { isOwn, actions, pass } = request;
  const [rejection] = listRequestEvents(request, 'rejected');
  const canAssign = actions.includes('assign');
  const usablePass = pass && isPassUsable(pass) ? pass : null;
  const ownPass = isOwn ? usablePass : null;
  const isFollowingAssignee = isOwn && request.assigneePosition !== null;
  const isAssigneeWaiting = request.status === 'new' && !isOwn && !actions.includes('accept');
  const isOwnDuplicate = isOwn && request.isDuplicate && isOpenStatus(request.status);
  const isForDocument = 'kind' in request.fields;

  // The author comes for the progress, and staff for what was asked, so the order differs.
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t(`requests.types.${request.type}`)}
          subtitle={formatRequestReference(request)}
          action={<RequestOptions request={request} />}
        />
      }
      footer={
        (ownPass || hasFooterActions(request)) && (
          <RequestFooter request={request} shareablePass={ownPass} />
        )
      }
      onRefresh={requestQuery.refetch}
    >
      <StaleDataBanner query={requestQuery} />
      {rejection && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('requests.rejectedTitle')}
          message={rejection.text ?? t('requests.membershipEnded')}
        />
      )}
      {isAssigneeWaiting && (
        <Banner icon={Clock} tone="info" message={t('requests.awaitingAcceptance')} />
      )}
      {isOwnDuplicate && (
        <Banner
          icon={Copy}
          tone="info"
          title={t('requests.duplicate.authorTitle')}
          message={t('requests.duplicate.authorMessage')}
        />
      )}
      {pass && <PassCard pass={pass} />}
      {actions.includes('share_position') && <PositionSharingCard requestId={requestId} />}
      {isFollowingAssignee && <RequestMapCard request={request} />}
      {isOwn && (
        <>
          <RequestDocuments request={request} />
          <RequestTimeline request={request} />
        </>
      )}
      {!ownPass && <RequestFieldsCard request={request} />}
      {!isOwn && isForDocument && <RequestDocuments request={request} />}
      <RequestLinks links={request.links} />
      <StaffNotes request={request} />
      {canAssign && <AssignmentCard request={request} />}
      {!isFollowingAssignee && <RequestMapCard request={request} />}
      <RequestChatLink request={request} />
      <RequestConversation
        assigneeName={canAssign ? null : request.assigneeName}
        comments={listRequestEvents(request, 'commented')}
        onAddComment={() => navigation.navigate('AddComment', { requestId })}
      />
      {!isOwn && (
        <>
          {!isForDocument && <RequestDocuments request={request} />}
          <RequestTimeline request={request} />
        </>
      )}
      {usablePass && actions.includes('revoke_pass') && (
        <ConfirmedRequestButton request={request} action="revoke-pass" />
      )}
    </ScreenLayout>
  );
}
