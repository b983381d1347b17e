import { useTranslation } from 'react-i18next';
import { AccountChoiceList } from '../../../components/billing/collection/AccountChoiceList';
import { ScreenHeader, ScreenLayout, UnavailableScreen } from '../../../components/common';
import { useCurrentUser } from '../../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { ScreenProps } from '../../../types/navigation';
import { isManager } from '../../../utils/memberships/memberships';
import { joinDetails } from '../../../utils/text';

/** Chooses the account for one payment after another. Each returns here with its date and method. */
export function RecordPaymentsScreen({
  route,
  navigation,
}: ScreenProps<'RecordPayments'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const calendar = useCalendar();
  const { section, method, paidOn = calendar.getToday() } = route.params;
  const title = t('collection.series.title');

  if (!isManager(user, section)) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          subtitle={joinDetails(
            t(`sections.${section}`),
            t('collection.series.receivedOn', { date: calendar.formatDay(paidOn) }),
          )}
        />
      }
      isScrollable={false}
    >
      <AccountChoiceList
        section={section}
        question={t('collection.series.question')}
        onChoose={accountId =>
          navigation.navigate('RecordAccountPayment', { accountId, method, paidOn })
        }
      />
    </ScreenLayout>
  );
}
