import type { LucideIcon } from 'lucide-react-native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import UsersRound from 'lucide-react-native/icons/users-round';
import { SECTION_APPEARANCE } from '../../config/sections';
import type { Thread } from '../../types/chats';
import type { Tone } from '../../types/theme';
import { Avatar, IconTile } from '../common';

const KIND_APPEARANCE: Partial<Record<Thread['kind'], { icon: LucideIcon; tone: Tone }>> = {
  class: { icon: UsersRound, tone: 'warning' },
  support: { icon: LifeBuoy, tone: 'success' },
};

type ThreadIconProps = Pick<Thread, 'kind' | 'section' | 'contactName'>;

/** A person's initials, or the icon of a team or a class. */
export function ThreadIcon({ kind, section, contactName }: ThreadIconProps): React.JSX.Element {
  if (contactName) {
    return <Avatar name={contactName} size="medium" />;
  }
  return <IconTile {...(KIND_APPEARANCE[kind] ?? SECTION_APPEARANCE[section])} />;
}
