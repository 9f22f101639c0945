// One import for each icon: the package root would add 2 MB.
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import BookOpen from "lucide-react-native/icons/book-open";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Clock from "lucide-react-native/icons/clock";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import History from "lucide-react-native/icons/history";
import House from "lucide-react-native/icons/house";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Lock from "lucide-react-native/icons/lock";
import Search from "lucide-react-native/icons/search";

import Share2 from "lucide-react-native/icons/share-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Trophy from "lucide-react-native/icons/trophy";
import Tv from "lucide-react-native/icons/tv";
import User from "lucide-react-native/icons/user";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import Globe from "lucide-react-native/icons/globe";
import Moon from "lucide-react-native/icons/moon";
import MapPin from "lucide-react-native/icons/map-pin";
import Play from "lucide-react-native/icons/play";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import Navigation from "lucide-react-native/icons/navigation";
import Sparkles from "lucide-react-native/icons/sparkles";
import Plus from "lucide-react-native/icons/plus";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Target from "lucide-react-native/icons/target";
import Flag from "lucide-react-native/icons/flag";
import ImagePlus from "lucide-react-native/icons/image-plus";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import Upload from "lucide-react-native/icons/upload";
import Download from "lucide-react-native/icons/download";
import Copy from "lucide-react-native/icons/copy";
import List from "lucide-react-native/icons/list";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Briefcase from "lucide-react-native/icons/briefcase";
import Mail from "lucide-react-native/icons/mail";
import EyeOff from "lucide-react-native/icons/eye-off";
import Bookmark from "lucide-react-native/icons/bookmark";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import type { Token } from "@/constants/theme";
import { useLocale } from "@/hooks/use-locale";
import { usePalette } from "@/hooks/use-palette";

const ICONS = {
  alert: TriangleAlert,
  back: ChevronLeft,
  bell: Bell,
  calendar: CalendarDays,
  chart: ChartColumn,
  check: Check,
  clock: Clock,
  close: X,
  diary: BookOpen,
  film: Clapperboard,
  forward: ChevronRight,
  history: History,
  home: House,
  invite: UserPlus,
  league: Users,
  lock: Lock,
  muted: BellOff,
  offline: WifiOff,
  profile: User,
  search: Search,

  share: Share2,
  synced: CloudCheck,
  syncFailed: CloudOff,
  syncWaiting: CloudUpload,
  table: ListOrdered,
  trophy: Trophy,
  tv: Tv,
  unwatched: Circle,
  watched: CircleCheck,
  add: Plus,
  moveUp: ArrowUp,
  moveDown: ArrowDown,
  globe: Globe,
  moon: Moon,
  pin: MapPin,
  play: Play,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
  directions: Navigation,
  premium: Sparkles,
  more: Ellipsis,
  practice: Target,
  flag: Flag,
  addImage: ImagePlus,
  attention: CircleAlert,
  edit: Pencil,
  remove: Trash2,
  upload: Upload,
  download: Download,
  copy: Copy,
  list: List,
  expand: ChevronDown,
  office: Briefcase,
  mail: Mail,
  hide: EyeOff,
  bookmark: Bookmark,
  undo: Undo2,
};
const MIRRORED: Partial<typeof ICONS> = { back: ChevronRight, forward: ChevronLeft };

export type IconName = keyof typeof ICONS;

export function Icon({
  name,
  tone = "text",
  size = 20,
}: {
  name: IconName;
  tone?: Token;
  size?: number;
}): ReactElement {
  const Drawing = (useLocale().mirrored && MIRRORED[name]) || ICONS[name];
  return <Drawing color={usePalette()[tone]} size={size} aria-hidden />;
}
