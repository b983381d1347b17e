import Search from 'lucide-react-native/icons/search';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import {
  Button,
  Card,
  FormTextField,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { PassVerdict } from '../../components/requests/PassVerdict';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useVerifyPass } from '../../hooks/requests/usePasses';
import type { ScreenProps } from '../../navigation/types';
import { showFormError } from '../../utils/formErrors';
import { canCheckPasses } from '../../utils/requests/requests';

export function PassCheckScreen({ route }: ScreenProps<'PassCheck'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useSessionUser();
  const { limits } = useServerConfig();
  const section = route.params?.section;
  const verifyPass = useVerifyPass(section);
  const form = useForm({ defaultValues: { codeOrPlate: '' } });
  const typedText = useWatch({ control: form.control, name: 'codeOrPlate' });
  // The previous visitor's verdict must not stay under the next visitor's code.
  const verification = verifyPass.variables === typedText ? verifyPass.data : undefined;

  const checkPass = form.handleSubmit(({ codeOrPlate }) => {
    Keyboard.dismiss();
    verifyPass.mutate(codeOrPlate, {
      onSuccess: ({ status }) =>
        AccessibilityInfo.announceForAccessibility(t(`passes.verdicts.${status}.title`)),
      onError: error => showFormError(form, error),
    });
  });

  function startNextCheck(): void {
    verifyPass.reset();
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
            isLoading={verifyPass.isPending}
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
      {verification && <PassVerdict {...verification} />}
    </ScreenLayout>
  );
}
