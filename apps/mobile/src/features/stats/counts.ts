import type { Counts } from '@showfinch/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { Tone } from '../../theme/colors';

export const COUNTS: { field: keyof Counts; icon: LucideIcon; tone: Tone }[] = [
  { field: 'viewCount', icon: Eye, tone: 'blue' },
  { field: 'commentCount', icon: MessageCircle, tone: 'purple' },
  { field: 'reactionCount', icon: Heart, tone: 'amber' },
];
