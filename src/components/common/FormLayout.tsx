import {
  useLinkTo,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../hooks/common/useConfirmation';
import type { LabelledValue } from '../../types/forms';
import { AlreadySavedError, hasErrorCode } from '../../utils/apiError';
import { showFormError, type FieldNamesByApiPath } from '../../utils/formErrors';
import { closeScreen } from '../../utils/navigation';
import { hideToast } from '../../utils/toasts';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { RemoteChanges } from './RemoteChanges';
import { ScreenLayout } from './ScreenLayout';

type FormLayoutProps<Values extends FieldValues> = PropsWithChildren<{
  form: UseFormReturn<Values>;
  fieldNames?: FieldNamesByApiPath<Values>;
  header: ReactNode;
  /** Shown above the submit button. */
  summary?: ReactNode;
  /** From `useRecordEditor`. */
  remoteChanges?: LabelledValue[];
  submitLabel: string;
  submitVariant?: ButtonVariant;
  /** Saves the values and leaves the screen. A rejection is shown, and the values are kept. */
  onSubmit: (values: Values) => Promise<unknown>;
  /** A second way to submit, as a text button under the first. */
  secondarySubmit?: { label: string; onSubmit: (values: Values) => Promise<unknown> };
}>;

/** A form screen. It submits once, and asks before unsaved values are discarded. */
export function FormLayout<Values extends FieldValues>({
  form,
  fieldNames,
  header,
  summary,
  remoteChanges,
  submitLabel,
  submitVariant,
  onSubmit,
  secondarySubmit,
  children,
}: FormLayoutProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));
  const linkTo = useLinkTo();
  const { confirmation, requestConfirmation } = useConfirmation<AlreadySavedError>();

  async function handleError(error: unknown): Promise<void> {
    if (error instanceof AlreadySavedError) {
      if (await requestConfirmation(error)) {
        closeScreen(navigation);
        linkTo(`/${error.recordPath}`);
      }
    } else if (!remoteChanges || !hasErrorCode(error, 'version_conflict')) {
      showFormError(form, error, fieldNames);
    }
  }

  function createSubmitHandler(submitValues: typeof onSubmit): () => Promise<unknown> {
    return form.handleSubmit(values => {
      // The previous attempt's error no longer applies.
      hideToast();
      return submitValues(values).catch(handleError);
    });
  }

  return (
    <ScreenLayout
      header={header}
      footer={
        <>
          {summary}
          {remoteChanges && remoteChanges.length > 0 && <RemoteChanges changes={remoteChanges} />}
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
            onPress={createSubmitHandler(onSubmit)}
          />
          {secondarySubmit && (
            <Button
              variant="text"
              label={secondarySubmit.label}
              isDisabled={isSubmitting}
              onPress={createSubmitHandler(secondarySubmit.onSubmit)}
            />
          )}
        </>
      }
    >
      {children}
      {confirmation && (
        <ConfirmDialog
          isVisible
          title={t('alreadySaved.title')}
          message={t('alreadySaved.message', { summary: confirmation.subject.recordSummary })}
          confirmLabel={t('alreadySaved.open')}
          confirmVariant="primary"
          dismissLabel={t('alreadySaved.stay')}
          onConfirm={() => confirmation.resolve(true)}
          onDismiss={() => confirmation.resolve(false)}
        />
      )}
      {blockedAction && (
        <ConfirmDialog
          isVisible
          // A link to a tab also removes the screens under the open one.
          isShownWhenCovered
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
