import { useNavigation } from '@react-navigation/native';
import Presentation from 'lucide-react-native/icons/presentation';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '../common';

export function MeetingRoomsLink(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuCard
      items={[
        {
          icon: Presentation,
          tone: 'office',
          title: t('rooms.title'),
          subtitle: t('rooms.hint'),
          onPress: () => navigation.navigate('Rooms'),
        },
      ]}
    />
  );
}
