import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScreenHeader, ScreenLayout } from '../../components/common';
import { OwnRequestList } from '../../components/requests/OwnRequestList';
import { REQUEST_TYPE_APPEARANCE } from '../../config/requestTypes';
import type { ScreenProps } from '../../types/navigation';

export function MyReportsScreen({ navigation }: ScreenProps<'MyReports'>): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('requestForms.reports.title')}
          subtitle={t('requestForms.reports.subtitle')}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('requestForms.reports.create')}
          onPress={() =>
            navigation.navigate('RequestForm', { section: 'city', type: 'city_problem' })
          }
        />
      }
      isScrollable={false}
    >
      <OwnRequestList
        filter={{ section: 'city' }}
        title={t('requestForms.reports.sent')}
        emptyState={
          <EmptyState
            {...REQUEST_TYPE_APPEARANCE.city_problem}
            title={t('requestForms.reports.emptyTitle')}
            message={t('requestForms.reports.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
