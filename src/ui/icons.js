import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import ArrowDataTransferHorizontalIcon from '@hugeicons/core-free-icons/ArrowDataTransferHorizontalIcon';
import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import ArrowTurnBackwardIcon from '@hugeicons/core-free-icons/ArrowTurnBackwardIcon';
import Brain02Icon from '@hugeicons/core-free-icons/Brain02Icon';
import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import BubbleChatSearchIcon from '@hugeicons/core-free-icons/BubbleChatSearchIcon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import CallIcon from '@hugeicons/core-free-icons/CallIcon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import ChartLineData01Icon from '@hugeicons/core-free-icons/ChartLineData01Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import CloudIcon from '@hugeicons/core-free-icons/CloudIcon';
import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import CrownIcon from '@hugeicons/core-free-icons/CrownIcon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import FastWindIcon from '@hugeicons/core-free-icons/FastWindIcon';
import FavouriteIcon from '@hugeicons/core-free-icons/FavouriteIcon';
import FingerPrintIcon from '@hugeicons/core-free-icons/FingerPrintIcon';
import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import Idea01Icon from '@hugeicons/core-free-icons/Idea01Icon';
import ImageAdd02Icon from '@hugeicons/core-free-icons/ImageAdd02Icon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import JusticeScale01Icon from '@hugeicons/core-free-icons/JusticeScale01Icon';
import Key01Icon from '@hugeicons/core-free-icons/Key01Icon';
import KeyboardIcon from '@hugeicons/core-free-icons/KeyboardIcon';
import LayoutTwoColumnIcon from '@hugeicons/core-free-icons/LayoutTwoColumnIcon';
import Leaf01Icon from '@hugeicons/core-free-icons/Leaf01Icon';
import Location01Icon from '@hugeicons/core-free-icons/Location01Icon';
import Menu01Icon from '@hugeicons/core-free-icons/Menu01Icon';
import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon';
import Moon02Icon from '@hugeicons/core-free-icons/Moon02Icon';
import Note01Icon from '@hugeicons/core-free-icons/Note01Icon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon';
import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import SearchAddIcon from '@hugeicons/core-free-icons/SearchAddIcon';
import SearchMinusIcon from '@hugeicons/core-free-icons/SearchMinusIcon';
import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import Shield01Icon from '@hugeicons/core-free-icons/Shield01Icon';
import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import SmileIcon from '@hugeicons/core-free-icons/SmileIcon';
import SparklesIcon from '@hugeicons/core-free-icons/SparklesIcon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import StopIcon from '@hugeicons/core-free-icons/StopIcon';
import TaskDone01Icon from '@hugeicons/core-free-icons/TaskDone01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import Timer02Icon from '@hugeicons/core-free-icons/Timer02Icon';
import Undo02Icon from '@hugeicons/core-free-icons/Undo02Icon';
import Share03Icon from '@hugeicons/core-free-icons/Share03Icon';
import UserGroupIcon from '@hugeicons/core-free-icons/UserGroupIcon';
import ViewIcon from '@hugeicons/core-free-icons/ViewIcon';
import VolumeHighIcon from '@hugeicons/core-free-icons/VolumeHighIcon';
import WifiOff01Icon from '@hugeicons/core-free-icons/WifiOff01Icon';

export const ICONS = {
  add: PlusSignIcon,
  alert: Alert02Icon,
  analyse: BubbleChatSearchIcon,
  back: ArrowLeft01Icon,
  balance: JusticeScale01Icon,
  bell: Notification01Icon,
  brain: Brain02Icon,
  breathing: FastWindIcon,
  briefcase: Briefcase01Icon,
  calendar: Calendar03Icon,
  call: CallIcon,
  chart: ChartLineData01Icon,
  check: Tick02Icon,
  chevronDown: ArrowDown01Icon,
  chevronRight: ArrowRight01Icon,
  close: Cancel01Icon,
  cloud: CloudIcon,
  columns: LayoutTwoColumnIcon,
  copy: Copy01Icon,
  crown: CrownIcon,
  delete: Delete02Icon,
  edit: PencilEdit02Icon,
  eye: ViewIcon,
  family: UserGroupIcon,
  fingerprint: FingerPrintIcon,
  globe: Globe02Icon,
  heart: FavouriteIcon,
  history: Clock01Icon,
  idea: Idea01Icon,
  image: ImageAdd02Icon,
  info: InformationCircleIcon,
  key: Key01Icon,
  keyboard: KeyboardIcon,
  leaf: Leaf01Icon,
  list: Menu01Icon,
  location: Location01Icon,
  lock: SquareLock02Icon,
  microphone: Mic01Icon,
  minus: MinusSignIcon,
  moon: Moon02Icon,
  note: Note01Icon,
  offline: WifiOff01Icon,
  pause: PauseIcon,
  phone: SmartPhone01Icon,
  play: PlayIcon,
  refresh: RefreshIcon,
  reply: ArrowTurnBackwardIcon,
  search: Search01Icon,
  send: SentIcon,
  settings: Settings01Icon,
  share: Share03Icon,
  shield: Shield01Icon,
  smile: SmileIcon,
  sparkles: SparklesIcon,
  speaker: VolumeHighIcon,
  stop: StopIcon,
  swap: ArrowDataTransferHorizontalIcon,
  tests: TaskDone01Icon,
  timer: Timer02Icon,
  undo: Undo02Icon,
  zoomIn: SearchAddIcon,
  zoomOut: SearchMinusIcon,
};
