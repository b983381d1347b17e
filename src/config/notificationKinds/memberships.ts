import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { NotificationKind } from './types';

const getMembershipsPath = (): string => 'memberships';

export const MEMBERSHIP_NOTIFICATION_KINDS: Record<string, NotificationKind> = {
  membership_requested: {
    icon: Clock,
    tone: 'warning',
    getPath: ({ section }) => `staff/${section}/members`,
  },
  membership_approved: { icon: UserRoundCheck, tone: 'success', getPath: getMembershipsPath },
  membership_rejected: { icon: UserRoundX, tone: 'danger', getPath: getMembershipsPath },
  membership_revoked: { icon: Ban, tone: 'neutral', getPath: getMembershipsPath },
  member_joined: { icon: UserRoundPlus, tone: 'info', getPath: getMembershipsPath },
};
