import { useTranslation } from 'react-i18next';
import { CodeEntryForm } from '../../components/auth/CodeEntryForm';
import { ScreenHeader } from '../../components/common';
import { useRequestCode, useVerifyCode } from '../../hooks/auth/useSignIn';
import type { ScreenProps } from '../../types/navigation';
import { hasErrorCode } from '../../utils/apiError';
import { replaceScreen } from '../../utils/navigation';

export function CodeEntryScreen({
  navigation,
  route,
}: ScreenProps<'CodeEntry'>): React.JSX.Element {
  const { t } = useTranslation();
  const { kind, recipient, unlockKey } = route.params;
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();

  function handleError(error: unknown): never {
    if (hasErrorCode(error, 'sign_in_locked')) {
      replaceScreen(navigation, 'UnlockSignIn', { recipient });
    }
    throw error;
  }

  return (
    <CodeEntryForm
      header={<ScreenHeader title={t('auth.enterCode')} />}
      delivery={route.params}
      submitLabel={t('auth.signIn')}
      onSubmit={code =>
        verifyCode.mutateAsync({ [kind]: recipient, unlockKey, code }).catch(handleError)
      }
      onResend={() => requestCode.mutateAsync({ [kind]: recipient, unlockKey }).catch(handleError)}
    />
  );
}
