import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import type { RequestLink } from '../../types/requests';
import { MenuCard } from '../common';

const RELATION_APPEARANCE = {
  original: { icon: Copy, tone: 'info' },
  duplicate: { icon: Copy, tone: 'neutral' },
  previous: { icon: RotateCcw, tone: 'neutral' },
  follow_up: { icon: RotateCcw, tone: 'warning' },
} as const;

type RequestLinksProps = { links: RequestLink[] };

export function RequestLinks({ links }: RequestLinksProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (links.length === 0) {
    return null;
  }
  return (
    <MenuCard
      items={links.map(({ id, number, status, relation }) => ({
        ...RELATION_APPEARANCE[relation],
        title: t(`requests.links.${relation}`, { number }),
        subtitle: t(`requests.status.${status}`),
        onPress: () => navigation.navigate('RequestDetail', { requestId: id }),
      }))}
    />
  );
}
