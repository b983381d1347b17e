import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showFormError, type FieldNamesByApiPath } from '../../utils/formErrors';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { ScreenLayout } from './ScreenLayout';

type FormLayoutProps<Values extends FieldValues> = PropsWithChildren<{
  form: UseFormReturn<Values>;
  fieldNames?: FieldNamesByApiPath<Values>;
  header: ReactNode;
  /** Shown above the submit button. */
  summary?: ReactNode;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  /** Saves the values and leaves the screen. A rejection is shown, and the values are kept. */
  onSubmit: (values: Values) => Promise<unknown>;
}>;

/** A form screen. It submits once, and asks before unsaved values are discarded. */
export function FormLayout<Values extends FieldValues>({
  form,
  fieldNames,
  header,
  summary,
  submitLabel,
  submitVariant,
  onSubmit,
  children,
}: FormLayoutProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  const submitForm = form.handleSubmit(values =>
    onSubmit(values).catch(error => showFormError(form, error, fieldNames)),
  );

  return (
    <ScreenLayout
      header={header}
      footer={
        <>
          {summary}
          {/* The invalid field may have been scrolled out of view. */}
          {Object.keys(errors).length > 0 && (
            <AppText variant="captionMedium" color="danger" align="center">
              {t('common.checkFields')}
            </AppText>
          )}
          <Button
            variant={submitVariant}
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      {blockedAction && (
        <ConfirmDialog
          isVisible
          title={t('common.discardDialog.title')}
          message={t('common.discardDialog.message')}
          confirmLabel={t('common.discardDialog.confirm')}
          dismissLabel={t('common.discardDialog.dismiss')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </ScreenLayout>
  );
}
