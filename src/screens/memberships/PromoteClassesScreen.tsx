import School from 'lucide-react-native/icons/school';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { PromotionForm } from '../../components/memberships/PromotionForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import {
  useClassPromotionPlan,
  usePromoteClasses,
} from '../../hooks/memberships/useClassPromotion';
import type { ScreenProps } from '../../types/navigation';
import { isManager } from '../../utils/memberships/memberships';
import { describePromotion, listOccupiedClasses } from '../../utils/memberships/promotions';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function PromoteClassesScreen({
  navigation,
}: ScreenProps<'PromoteClasses'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const planQuery = useClassPromotionPlan();
  const promoteClasses = usePromoteClasses();
  const title = t('promotions.title');

  if (!isManager(user, 'school')) {
    return <UnavailableScreen title={title} />;
  }
  if (!planQuery.data) {
    return <ScreenFallback title={title} query={planQuery} />;
  }
  const { classes, lastPromotion } = planQuery.data;

  if (listOccupiedClasses(classes).length === 0) {
    return (
      <ScreenLayout header={<ScreenHeader title={title} />}>
        <EmptyState
          icon={School}
          title={t('promotions.emptyTitle')}
          message={t('classes.noStudentsMessage')}
        />
      </ScreenLayout>
    );
  }
  return (
    <PromotionForm
      // The choices name classes, so they start again when someone else moves or renames any.
      key={JSON.stringify([lastPromotion?.id, classes.map(({ name }) => name)])}
      plan={planQuery.data}
      onSubmit={async fields => {
        showToast(describePromotion(await promoteClasses.mutateAsync(fields)));
        closeScreen(navigation);
      }}
    />
  );
}
