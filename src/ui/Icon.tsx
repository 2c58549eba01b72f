// One import an icon: Metro would bundle the whole set from the package's index.
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Columns2 from 'lucide-react-native/icons/columns-2';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Ear from 'lucide-react-native/icons/ear';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flame from 'lucide-react-native/icons/flame';
import Flag from 'lucide-react-native/icons/flag';
import Headphones from 'lucide-react-native/icons/headphones';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sprout from 'lucide-react-native/icons/sprout';
import Square from 'lucide-react-native/icons/square';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useDirection } from './direction';
import type { ColourName } from './theme';
import { useColours } from './use-theme';

const ICONS = {
  back: ArrowLeft,
  bell: Bell,
  book: BookOpen,
  bookmark: Bookmark,
  calendar: Calendar,
  check: Check,
  clock: Clock,
  close: X,
  compare: Columns2,
  dark: Moon,
  delete: Trash,
  down: ChevronDown,
  download: Download,
  ear: Ear,
  edit: Pencil,
  heat: Flame,
  goal: Flag,
  hide: EyeOff,
  history: ScrollText,
  info: Info,
  kept: CircleCheck,
  language: Languages,
  link: Link,
  listen: Headphones,
  microphone: Mic,
  microphoneOff: MicOff,
  minus: Minus,
  more: Ellipsis,
  next: ChevronRight,
  offline: WifiOff,
  pause: Pause,
  play: Play,
  plus: Plus,
  previous: ChevronLeft,
  print: Printer,
  private: Lock,
  profile: UserRound,
  progress: Sprout,
  prompt: Lightbulb,
  repeat: Repeat,
  retry: RotateCcw,
  search: Search,
  settings: SlidersHorizontal,
  share: Share2,
  show: Eye,
  shuffle: Shuffle,
  skipBack: SkipBack,
  skipForward: SkipForward,
  sound: Volume2,
  stop: Square,
  table: Table,
  teacher: Users,
  textSize: ALargeSmall,
  today: Sunrise,
  voice: AudioLines,
  unsure: CircleQuestionMark,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;

/** These point along the line of text. Playback controls, ticks and clocks look the same in every language. */
const DIRECTIONAL: IconName[] = ['back', 'history', 'next', 'previous', 'sound'];

interface Props {
  name: IconName;
  colour?: ColourName;
  size?: number;
  filled?: boolean;
  strokeWidth?: number;
}

export function Icon({ name, colour = 'ink', size = 22, filled, strokeWidth = 1.75 }: Props) {
  const tint = useColours()[colour];
  const Drawing = ICONS[name];
  const mirrored = useDirection() === 'rtl' && DIRECTIONAL.includes(name);
  const icon = <Drawing aria-hidden color={tint} fill={filled ? tint : 'none'} size={size} strokeWidth={strokeWidth} />;
  return mirrored ? <View style={{ transform: [{ scaleX: -1 }] }}>{icon}</View> : icon;
}
