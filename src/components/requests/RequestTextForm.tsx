import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useRequestDetail } from '../../hooks/requests/useRequestDetail';
import { isStaff } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { listRequestEvents } from '../../utils/requests/requestDetails';
import { appendPhotoWarning, formatRequestReference } from '../../utils/requests/requests';
import {
  Card,
  FormLayout,
  FormTextField,
  ScreenFallback,
  ScreenHeader,
  UnavailableScreen,
} from '../common';
import { RequestCard } from './RequestCard';
import { RequestComment } from './RequestComment';
import { WorkCard } from './WorkCard';

type RequestTextFormProps = {
  action: 'comment' | 'note' | 'reject';
  requestId: string;
  onSubmit: (text: string) => Promise<unknown>;
};

/** The screen of an action that needs a text. It returns to the request after `onSubmit`. */
export function RequestTextForm({
  action,
  requestId,
  onSubmit,
}: RequestTextFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSessionUser();
  const { limits } = useServerConfig();
  const requestQuery = useRequestDetail(requestId);
  const form = useForm({ defaultValues: { text: '' } });
  const title = t(`requests.${action}.title`);

  if (!requestQuery.data) {
    return <ScreenFallback title={title} query={requestQuery} />;
  }
  const request = requestQuery.data;
  const isPermitted = {
    comment: true,
    note: request.actions.includes('add_note'),
    reject: isStaff(user, request.section),
  };
  if (!isPermitted[action]) {
    return <UnavailableScreen title={title} />;
  }
  const hint = t(`requests.${action}.hint`);
  const latestComment = listRequestEvents(request, 'commented').at(-1);

  async function submitText({ text }: { text: string }): Promise<void> {
    await onSubmit(text);
    closeScreen(navigation);
  }

  return (
    <FormLayout
      form={form}
      header={<ScreenHeader title={title} subtitle={formatRequestReference(request)} />}
      submitLabel={t(`requests.${action}.submit`)}
      submitVariant={action === 'reject' ? 'destructive' : 'primary'}
      onSubmit={submitText}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="text"
          label={t(`requests.${action}.label`)}
          hint={action === 'reject' ? appendPhotoWarning(hint, request) : hint}
          rules={{ isRequired: true, maxLength: limits.requestCommentMaxLength }}
          autoFocus
          multiline
        />
      </Card>
      {latestComment && (
        <Card title={t('requests.latestComment')}>
          <RequestComment comment={latestComment} />
        </Card>
      )}
      {request.isOwn ? <RequestCard request={request} /> : <WorkCard request={request} />}
    </FormLayout>
  );
}
