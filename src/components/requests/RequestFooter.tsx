import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useSharePass } from '../../hooks/requests/usePasses';
import type { Pass, RequestAction, RequestDetail } from '../../types/requests';
import { needsWork } from '../../utils/requests/priorities';
import { Button, ButtonRow } from '../common';
import { AcceptRequestButton } from './AcceptRequestButton';
import { ConfirmedRequestButton } from './ConfirmedRequestButton';

const AUTHOR_ACTIONS: RequestAction[] = ['cancel', 'follow_up'];
const WORK_ACTIONS: RequestAction[] = ['accept', 'reject', 'start', 'complete'];

/** An issued pass and a duplicate take their remaining steps by themselves. */
function listFooterActions(request: RequestDetail): RequestAction[] {
  const footerActions = needsWork(request) ? [...AUTHOR_ACTIONS, ...WORK_ACTIONS] : AUTHOR_ACTIONS;
  return request.actions.filter(action => footerActions.includes(action));
}

export function hasFooterActions(request: RequestDetail): boolean {
  return listFooterActions(request).length > 0;
}

type RequestFooterProps = { request: RequestDetail; shareablePass: Pass | null };

export function RequestFooter({ request, shareablePass }: RequestFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: requestId, section, type } = request;
  const actions = listFooterActions(request);
  const followUpType = type === 'cleaning' ? 'problem' : type;
  const sharePass = useSharePass();

  return (
    <ButtonRow>
      {actions.includes('cancel') && <ConfirmedRequestButton request={request} action="cancel" />}
      {actions.includes('reject') && (
        <Button
          variant="secondary"
          label={t('requests.reject.action')}
          onPress={() => navigation.navigate('RejectRequest', { requestId })}
        />
      )}
      {actions.includes('accept') && <AcceptRequestButton requestId={requestId} />}
      {actions.includes('start') && <ConfirmedRequestButton request={request} action="start" />}
      {actions.includes('complete') && (
        <ConfirmedRequestButton request={request} action="complete" />
      )}
      {actions.includes('follow_up') && (
        <Button
          variant="secondary"
          label={t('requests.followUp.action', { context: type })}
          onPress={() =>
            navigation.navigate('RequestForm', {
              section,
              type: followUpType,
              followUpOf: requestId,
            })
          }
        />
      )}
      {shareablePass && (
        <Button
          icon={Share}
          label={t('passes.share')}
          onPress={() => sharePass.mutate(shareablePass)}
        />
      )}
    </ButtonRow>
  );
}
