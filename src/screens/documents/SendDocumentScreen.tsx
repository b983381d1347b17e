import UserRound from 'lucide-react-native/icons/user-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  FormLayout,
  FormRecordField,
  FormTextField,
  ScreenHeader,
} from '../../components/common';
import { FormPdfField } from '../../components/files/FormPdfField';
import { usePrefilledField } from '../../hooks/common/usePrefilledField';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useSendDocument } from '../../hooks/documents/useDocumentMutations';
import { useRecipients } from '../../hooks/documents/useDocuments';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { joinDetails } from '../../utils/text';
import { showToast } from '../../utils/toasts';

const DEFAULT_VALUES = { expertId: '', pdfUrl: '', title: '' };

export function SendDocumentScreen({ navigation }: ScreenProps<'SendDocument'>): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  const searchText = useSearchText();
  const recipientsQuery = useRecipients(searchText.search);
  const sendDocument = useSendDocument();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const titleField = usePrefilledField(form, 'title');

  async function submitDocument(values: typeof DEFAULT_VALUES): Promise<void> {
    const { expertName } = await sendDocument.mutateAsync(values);
    showToast(t('documents.send.done', { name: expertName }));
    closeScreen(navigation);
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={t('documents.send.title')} />}
      submitLabel={t('documents.send.submit')}
      onSubmit={submitDocument}
    >
      <Card>
        <FormRecordField
          control={form.control}
          name="expertId"
          label={t('documents.send.expert')}
          isRequired
          describeItem={({ name, email, phone }) => ({
            title: name,
            subtitle: joinDetails(email, phone),
          })}
          list={{
            query: recipientsQuery,
            searchText,
            searchPlaceholder: t('documents.send.searchExperts'),
            emptyState: (
              <EmptyState
                icon={UserRound}
                title={t('documents.send.noExpertsTitle')}
                message={t('documents.send.noExpertsMessage')}
              />
            ),
          }}
        />
      </Card>
      <Card>
        <FormPdfField
          control={form.control}
          name="pdfUrl"
          label={t('documents.send.pdf')}
          isRequired
          onUploaded={({ name }) => titleField.suggestValue(name.replace(/\.pdf$/i, ''))}
        />
        <FormTextField
          control={form.control}
          name="title"
          label={t('documents.send.titleLabel')}
          hint={t('documents.send.titleHint')}
          rules={{ isRequired: true, maxLength: limits.documentTitleMaxLength }}
          returnKeyType="done"
        />
      </Card>
    </FormLayout>
  );
}
