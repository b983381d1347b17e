import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useUploadProgress } from '../../../hooks/queue/useQueue';
import type { Section } from '../../../types/api';
import type { LocalFile } from '../../../types/files';
import type { UnsentRequest } from '../../../types/queue';
import type {
  CommonRequestValues,
  RequestDraft,
  RequestInput,
  RequestType,
  ServiceRequest,
} from '../../../types/requests';
import type { FieldNamesByApiPath } from '../../../utils/formErrors';
import { Banner, FormLayout, ScreenHeader } from '../../common';
import { UploadProgress } from '../UploadProgress';
import { AccountField } from './AccountField';
import { FailedRequestBanner } from './FailedRequestBanner';

export type RequestFormProps = {
  section: Section;
  type: RequestType;
  commonValues: CommonRequestValues;
  /** The rejected request that is being edited. */
  failedRequest: UnsentRequest | undefined;
  /** The finished report or cleaning that is not fixed. */
  previousRequest: ServiceRequest | undefined;
  onSubmit: (draft: RequestDraft, photos: LocalFile[]) => Promise<void>;
};

type RequestFormLayoutProps<Values extends CommonRequestValues> = PropsWithChildren<
  RequestFormProps & {
    form: UseFormReturn<Values>;
    fieldNames: FieldNamesByApiPath<Values>;
    toRequestInput: (values: Values) => RequestInput;
  }
>;

/** The screen around the fields of one request type. */
export function RequestFormLayout<Values extends CommonRequestValues>({
  section,
  type,
  failedRequest,
  form,
  fieldNames,
  toRequestInput,
  onSubmit,
  children,
}: RequestFormLayoutProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const uploadProgress = useUploadProgress();

  function submitValues(values: Values): Promise<void> {
    const billingAccountId = values.billingAccountId || null;
    return onSubmit({ ...toRequestInput(values), section, billingAccountId }, values.photos);
  }

  return (
    <FormLayout
      form={form}
      fieldNames={fieldNames}
      header={
        <ScreenHeader
          title={t(`requests.types.${type}`)}
          subtitle={section === 'city' ? undefined : t(`sections.${section}`)}
        />
      }
      summary={<UploadProgress fraction={uploadProgress} />}
      submitLabel={t(`requestForms.types.${type}.submit`)}
      onSubmit={submitValues}
    >
      {failedRequest && <FailedRequestBanner request={failedRequest} />}
      {!isOnline && <Banner icon={WifiOff} tone="neutral" message={t('requestForms.offline')} />}
      <FormProvider {...form}>
        <AccountField section={section} />
      </FormProvider>
      {children}
    </FormLayout>
  );
}
