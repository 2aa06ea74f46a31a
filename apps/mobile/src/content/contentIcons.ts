import type { ContentIcon } from '@leeward/core';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Anchor from 'lucide-react-native/icons/anchor';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Cloud from 'lucide-react-native/icons/cloud';
import Coffee from 'lucide-react-native/icons/coffee';
import Compass from 'lucide-react-native/icons/compass';
import Droplets from 'lucide-react-native/icons/droplets';
import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import Feather from 'lucide-react-native/icons/feather';
import Flower from 'lucide-react-native/icons/flower';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Leaf from 'lucide-react-native/icons/leaf';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import Mountain from 'lucide-react-native/icons/mountain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import Waves from 'lucide-react-native/icons/waves';
import Wind from 'lucide-react-native/icons/wind';

export const CONTENT_ICONS: Record<ContentIcon, LucideIcon> = {
  activity: Activity,
  anchor: Anchor,
  'bell-ring': BellRing,
  'book-open': BookOpen,
  brain: Brain,
  cloud: Cloud,
  coffee: Coffee,
  compass: Compass,
  droplets: Droplets,
  ear: Ear,
  eye: Eye,
  feather: Feather,
  flower: Flower,
  footprints: Footprints,
  hand: Hand,
  'hand-heart': HandHeart,
  'heart-pulse': HeartPulse,
  leaf: Leaf,
  'message-circle': MessageCircle,
  moon: Moon,
  mountain: Mountain,
  'notebook-pen': NotebookPen,
  'refresh-cw': RefreshCw,
  route: Route,
  sprout: Sprout,
  stethoscope: Stethoscope,
  sunrise: Sunrise,
  tag: Tag,
  timer: Timer,
  users: Users,
  waves: Waves,
  wind: Wind,
};
