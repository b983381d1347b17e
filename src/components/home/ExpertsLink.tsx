import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '../common';

type ExpertsLinkProps = { onPress: () => void };

export function ExpertsLink({ onPress }: ExpertsLinkProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <MenuCard
      items={[
        {
          icon: UserSearch,
          title: t('listings.experts'),
          subtitle: t('listings.expertsHint'),
          onPress,
        },
      ]}
    />
  );
}
