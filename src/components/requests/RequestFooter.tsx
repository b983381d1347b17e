import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useSharePass } from '../../hooks/requests/usePasses';
import type { Pass, RequestAction, RequestDetail } from '../../types/requests';
import { Button, ButtonRow } from '../common';
import { AcceptRequestButton } from './AcceptRequestButton';
import { ConfirmedRequestButton } from './ConfirmedRequestButton';

const FOOTER_ACTIONS: RequestAction[] = ['accept', 'reject', 'cancel', 'follow_up'];

/** The request of an issued pass takes these steps by itself. */
const WORK_ACTIONS: RequestAction[] = ['start', 'complete'];

function listFooterActions({ actions, pass }: RequestDetail): RequestAction[] {
  return actions.filter(
    action => FOOTER_ACTIONS.includes(action) || (!pass && WORK_ACTIONS.includes(action)),
  );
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
          label={t('requests.followUp.action')}
          onPress={() =>
            navigation.navigate('RequestForm', { section, type, followUpOf: requestId })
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
