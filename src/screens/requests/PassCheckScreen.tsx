import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Banner,
  Button,
  Card,
  FormTextField,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { PassVerdict } from '../../components/requests/PassVerdict';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useOnChange } from '../../hooks/common/useOnChange';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { usePassVerification } from '../../hooks/requests/usePassVerification';
import type { ScreenProps } from '../../types/navigation';
import { getErrorMessage } from '../../utils/errorMessages';
import { canCheckPasses } from '../../utils/requests/requests';

export function PassCheckScreen({ route }: ScreenProps<'PassCheck'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useSessionUser();
  const { limits } = useServerConfig();
  const section = route.params?.section;
  const form = useForm({ defaultValues: { codeOrPlate: '' } });
  const typedText = useWatch({ control: form.control, name: 'codeOrPlate' });
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const verificationQuery = usePassVerification(submittedText, section);
  // After a failed refetch, the pass may have changed.
  const verification = verificationQuery.isSuccess ? verificationQuery.data : undefined;
  useOnChange(typedText, () => setSubmittedText(null));
  useAnnouncement(verification && t(`passes.verdicts.${verification.status}.title`));

  const checkPass = form.handleSubmit(({ codeOrPlate }) => {
    Keyboard.dismiss();
    if (codeOrPlate === submittedText) {
      void verificationQuery.refetch();
    }
    setSubmittedText(codeOrPlate);
  });

  function startNextCheck(): void {
    form.setValue('codeOrPlate', '');
    form.setFocus('codeOrPlate');
  }

  if (!canCheckPasses(user)) {
    return <UnavailableScreen title={t('staff.tools.PassCheck.title')} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('staff.tools.PassCheck.title')}
          subtitle={section && t(`sections.${section}`)}
        />
      }
      footer={
        verification ? (
          <Button label={t('passes.check.next')} onPress={startNextCheck} />
        ) : (
          <Button
            label={t('passes.check.submit')}
            isLoading={verificationQuery.isFetching}
            onPress={checkPass}
          />
        )
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="codeOrPlate"
          label={t('passes.check.label')}
          hint={verification ? undefined : t('passes.check.hint')}
          rules={{ isRequired: true, maxLength: limits.searchMaxLength }}
          icon={Search}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          onSubmitEditing={() => checkPass()}
        />
      </Card>
      {verificationQuery.error && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          message={getErrorMessage(verificationQuery.error)}
        />
      )}
      {verification && <PassVerdict {...verification} />}
    </ScreenLayout>
  );
}
