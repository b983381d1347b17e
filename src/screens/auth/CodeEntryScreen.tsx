import { useTranslation } from 'react-i18next';
import { CodeEntryForm } from '../../components/auth/CodeEntryForm';
import { ScreenHeader } from '../../components/common';
import { useRequestCode, useVerifyCode } from '../../hooks/auth/useSignIn';
import type { ScreenProps } from '../../navigation/types';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): React.JSX.Element {
  const { t } = useTranslation();
  const { kind, recipient } = route.params;
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();

  return (
    <CodeEntryForm
      header={<ScreenHeader title={t('auth.enterCode')} />}
      delivery={route.params}
      submitLabel={t('auth.signIn')}
      onSubmit={code => verifyCode.mutateAsync({ [kind]: recipient, code })}
      onResend={() => requestCode.mutateAsync({ [kind]: recipient })}
    />
  );
}
