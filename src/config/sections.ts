import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import type { Section } from '../types/api';
import type { Tone } from '../types/theme';

/** In display order. */
export const SECTIONS: Section[] = ['school', 'apartment', 'office', 'expert', 'city'];

export const BILLING_SECTIONS: Section[] = ['school', 'apartment', 'office'];

export const RENTAL_SECTIONS: Section[] = ['apartment', 'office'];

export const INBOX_SECTIONS: Section[] = [...BILLING_SECTIONS, 'city'];

export const SECTION_APPEARANCE: Record<Section, { icon: LucideIcon; tone: Tone }> = {
  school: { icon: GraduationCap, tone: 'info' },
  apartment: { icon: Building, tone: 'success' },
  office: { icon: Briefcase, tone: 'office' },
  expert: { icon: Award, tone: 'warning' },
  city: { icon: Landmark, tone: 'neutral' },
};
