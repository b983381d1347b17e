import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ButtonRow } from '../../components/common';
import { SigningBanner } from '../../components/documents/SigningBanner';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRequestSigningCode } from '../../hooks/documents/useDocumentMutations';
import { useSigningState } from '../../hooks/documents/useSigningState';
import { canSign } from '../../utils/documents/documents';
import { showErrorToast } from '../../utils/toasts';

type SigningActionsProps = { documentId: string; isPdfLoaded: boolean };

export function SigningActions({
  documentId,
  isPdfLoaded,
}: SigningActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const signingState = useSigningState();
  const requestCode = useRequestSigningCode(documentId);

  function startSigning(): void {
    requestCode.mutate(undefined, {
      onSuccess: delivery => navigation.navigate('SignDocument', { documentId, ...delivery }),
      onError: error => showErrorToast(error),
    });
  }

  return (
    <>
      <SigningBanner state={signingState} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('documents.decline.action')}
          isDisabled={!isOnline || requestCode.isPending}
          onPress={() => navigation.navigate('DeclineDocument', { documentId })}
        />
        <Button
          variant="accent"
          icon={PenLine}
          label={t('documents.signing.sign')}
          isDisabled={!isOnline || !isPdfLoaded || !canSign(signingState)}
          isLoading={requestCode.isPending}
          onPress={startSigning}
        />
      </ButtonRow>
      {canSign(signingState) && (
        <AppText variant="caption" color="mutedText" align="center">
          {t(isOnline ? 'documents.signing.codeHint' : 'documents.signing.offlineHint')}
        </AppText>
      )}
    </>
  );
}
