import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconTile,
  ListRow,
  ScreenHeader,
  ScreenLayout,
  SearchableList,
} from '../../components/common';
import { OccupancyBadge } from '../../components/contracts/OccupancyBadge';
import { PropertiesEmptyState } from '../../components/contracts/PropertiesEmptyState';
import { SECTION_APPEARANCE } from '../../config/sections';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useProperties } from '../../hooks/contracts/useProperties';
import type { ScreenProps } from '../../types/navigation';
import { describeSize } from '../../utils/contracts/properties';
import { isManager } from '../../utils/memberships/memberships';

export function PropertiesScreen({
  route,
  navigation,
}: ScreenProps<'Properties'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const canEdit = isManager(useCurrentUser(), section);
  const searchText = useSearchText();
  const propertiesQuery = useProperties({ section, search: searchText.search });

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('properties.title')} subtitle={t(`sections.${section}`)} />}
      footer={
        canEdit && (
          <Button
            icon={Plus}
            label={t('properties.new')}
            onPress={() => navigation.navigate('NewProperty', { section })}
          />
        )
      }
      isScrollable={false}
    >
      <SearchableList
        query={propertiesQuery}
        searchText={searchText}
        searchPlaceholder={t('properties.search')}
        renderItem={property => (
          <Card
            onPress={() =>
              navigation.navigate('PropertyDetail', { section, propertyId: property.id })
            }
          >
            <ListRow
              isClamped
              leading={<IconTile {...SECTION_APPEARANCE[property.section]} />}
              title={property.label}
              subtitle={describeSize(property)}
              trailing={<OccupancyBadge rentedFrom={property.rentedFrom} />}
            />
          </Card>
        )}
        emptyState={<PropertiesEmptyState />}
      />
    </ScreenLayout>
  );
}
