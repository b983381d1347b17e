import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useSharePass } from '../../hooks/requests/usePasses';
import type { Pass, RequestAction, RequestDetail } from '../../types/requests';
import { Button, ButtonRow } from '../common';
import { AcceptRequestButton } from './AcceptRequestButton';
import { ConfirmedRequestButton } from './ConfirmedRequestButton';

const FOOTER_ACTIONS: RequestAction[] = ['accept', 'start', 'complete', 'reject', 'cancel'];

export function hasFooterActions({ actions }: RequestDetail): boolean {
  return actions.some(action => FOOTER_ACTIONS.includes(action));
}

type RequestFooterProps = { request: RequestDetail; shareablePass: Pass | null };

export function RequestFooter({ request, shareablePass }: RequestFooterProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: requestId, actions } = request;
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
