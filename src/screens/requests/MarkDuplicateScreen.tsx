import { useTranslation } from 'react-i18next';
import {
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { OriginalPicker } from '../../components/requests/OriginalPicker';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useRequestDetail } from '../../hooks/requests/useRequestDetail';
import type { ScreenProps } from '../../types/navigation';
import { isStaff } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { formatRequestReference } from '../../utils/requests/requests';

export function MarkDuplicateScreen({
  route,
  navigation,
}: ScreenProps<'MarkDuplicate'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useSessionUser();
  const requestQuery = useRequestDetail(route.params.requestId);
  const title = t('requests.duplicate.title');

  if (!requestQuery.data) {
    return <ScreenFallback title={title} query={requestQuery} />;
  }
  const request = requestQuery.data;
  if (!isStaff(user, request.section)) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={formatRequestReference(request)} />}
      isScrollable={false}
    >
      <OriginalPicker request={request} onMarked={() => closeScreen(navigation)} />
    </ScreenLayout>
  );
}
