import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { RequestStatus, RequestType } from '../types/requests';
import type { Tone } from '../types/theme';

/** A type's title is the translation `requests.types.{type}`. */
export const REQUEST_TYPE_APPEARANCE: Record<RequestType, { icon: LucideIcon; tone: Tone }> = {
  car_pass: { icon: CarFront, tone: 'info' },
  guest_pass: { icon: UserRoundCheck, tone: 'office' },
  taxi: { icon: CarTaxiFront, tone: 'warning' },
  cleaning: { icon: Sparkles, tone: 'success' },
  problem: { icon: Wrench, tone: 'neutral' },
  certificate: { icon: FileBadge, tone: 'info' },
  application: { icon: FilePenLine, tone: 'warning' },
  benefit: { icon: HandCoins, tone: 'success' },
  city_problem: { icon: MapPin, tone: 'warning' },
};

export const REQUEST_STATUS_TONES: Record<RequestStatus, Tone> = {
  new: 'info',
  accepted: 'info',
  in_progress: 'warning',
  done: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};
