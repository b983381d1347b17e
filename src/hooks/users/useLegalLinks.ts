import type { LucideIcon } from 'lucide-react-native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../types/theme';
import { useOpenLink } from '../common/useOpenLink';
import { useServerConfig } from '../common/useServerConfig';

const LEGAL_PAGES = [
  { name: 'termsUrl', icon: ScrollText },
  { name: 'privacyPolicyUrl', icon: ShieldCheck },
] as const;

type LegalLink = { icon: LucideIcon; tone: Tone; title: string; onPress: () => void };

/** Returns a menu item for each of the pages that the operator has configured. */
export function useLegalLinks(): LegalLink[] {
  const { t } = useTranslation();
  const config = useServerConfig();
  const openLink = useOpenLink(t('legal.openFailed'));

  return LEGAL_PAGES.flatMap(({ name, icon }) => {
    const url = config[name];
    return url
      ? { icon, tone: 'neutral', title: t(`legal.${name}`), onPress: () => openLink(url) }
      : [];
  });
}
