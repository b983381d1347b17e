import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
  SegmentedControl,
} from '../../components/common';
import { OwnRequestList } from '../../components/requests/OwnRequestList';
import { useRequestSections } from '../../hooks/requests/useRequestSections';
import type { Section } from '../../types/api';

const STATUS_FILTERS = ['all', 'open', 'closed'] as const;

type StatusFilter = (typeof STATUS_FILTERS)[number];

export function RequestsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = useRequestSections();
  const [status, setStatus] = useState<StatusFilter>('all');
  const [section, setSection] = useState<Section>();

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('tabs.Requests')} isRoot>
          <SegmentedControl
            label={t('requestForms.list.filterByStatus')}
            options={STATUS_FILTERS.map(value => ({
              value,
              label: t(`requestForms.list.status.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        </ScreenHeader>
      }
      isScrollable={false}
    >
      <OwnRequestList
        key={status}
        filter={{ section, status: status === 'all' ? undefined : status }}
        header={
          (sections.length > 1 || section) && (
            <ChipGroup
              label={t('requestForms.list.filterBySection')}
              options={[
                { value: undefined, label: t('requestForms.list.allSections') },
                ...sections.map(value => ({ value, label: t(`sections.${value}`) })),
              ]}
              value={section}
              onChange={setSection}
            />
          )
        }
        title={t('requestForms.list.title')}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title={
              section
                ? t(`requestForms.list.empty.${status}.sectionTitle`, {
                    section: t(`sections.${section}`),
                  })
                : t(`requestForms.list.empty.${status}.title`)
            }
            message={t(`requestForms.list.empty.${status}.message`)}
            action={{
              label: t('requestForms.newRequest'),
              onPress: () => navigation.navigate('NewRequest'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
