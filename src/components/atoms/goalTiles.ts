import Briefcase from 'lucide-react-native/icons/briefcase';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Plane from 'lucide-react-native/icons/plane';
import Sigma from 'lucide-react-native/icons/sigma';

import type {Goal} from '../../utils/profileOptions';
import type {IconTileProps} from './IconTile';

export const GOAL_TILES: Record<Goal, Omit<IconTileProps, 'size'>> = {
  toefl: {icon: Globe, tone: 'speaking'},
  ielts: {icon: Landmark, tone: 'listening'},
  gre: {icon: Sigma, tone: 'reading'},
  visa: {icon: Plane, tone: 'writing'},
  job: {icon: Briefcase, tone: 'speaking'},
  phd: {icon: GraduationCap, tone: 'listening'},
};
