import type { IconName } from '@hearthfile/domain';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Award from 'lucide-react-native/icons/award';
import Baby from 'lucide-react-native/icons/baby';
import Banknote from 'lucide-react-native/icons/banknote';
import Bath from 'lucide-react-native/icons/bath';
import Bed from 'lucide-react-native/icons/bed';
import Bone from 'lucide-react-native/icons/bone';
import Brain from 'lucide-react-native/icons/brain';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Bug from 'lucide-react-native/icons/bug';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Cpu from 'lucide-react-native/icons/cpu';
import Droplets from 'lucide-react-native/icons/droplets';
import Ear from 'lucide-react-native/icons/ear';
import FileText from 'lucide-react-native/icons/file-text';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Flower from 'lucide-react-native/icons/flower';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Gem from 'lucide-react-native/icons/gem';
import Glasses from 'lucide-react-native/icons/glasses';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Luggage from 'lucide-react-native/icons/luggage';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PersonWheelchair from 'lucide-react-native/icons/person-wheelchair';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import Plug from 'lucide-react-native/icons/plug';
import Receipt from 'lucide-react-native/icons/receipt';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import School from 'lucide-react-native/icons/school';
import Scissors from 'lucide-react-native/icons/scissors';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import Signature from 'lucide-react-native/icons/signature';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stamp from 'lucide-react-native/icons/stamp';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';
import Tag from 'lucide-react-native/icons/tag';
import Tent from 'lucide-react-native/icons/tent';
import Ticket from 'lucide-react-native/icons/ticket';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import Trash from 'lucide-react-native/icons/trash';
import TriangleExclamationPoint from 'lucide-react-native/icons/triangle-exclamation-point';
import Umbrella from 'lucide-react-native/icons/umbrella';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';

export const CATALOG_ICONS = {
  activity: Activity,
  award: Award,
  baby: Baby,
  banknote: Banknote,
  bath: Bath,
  bed: Bed,
  bone: Bone,
  brain: Brain,
  briefcase: Briefcase,
  bug: Bug,
  bus: Bus,
  car: Car,
  'clipboard-check': ClipboardCheck,
  'clipboard-list': ClipboardList,
  clock: Clock,
  cpu: Cpu,
  droplets: Droplets,
  ear: Ear,
  'file-text': FileText,
  'fire-extinguisher': FireExtinguisher,
  'flask-conical': FlaskConical,
  flower: Flower,
  footprints: Footprints,
  gauge: Gauge,
  gem: Gem,
  glasses: Glasses,
  'graduation-cap': GraduationCap,
  'hand-heart': HandHeart,
  heart: Heart,
  'heart-pulse': HeartPulse,
  hospital: Hospital,
  house: House,
  'id-card': IdCard,
  'key-round': KeyRound,
  landmark: Landmark,
  luggage: Luggage,
  'message-circle': MessageCircle,
  moon: Moon,
  'paw-print': PawPrint,
  'person-wheelchair': PersonWheelchair,
  phone: Phone,
  pill: Pill,
  plane: Plane,
  plug: Plug,
  receipt: Receipt,
  ruler: Ruler,
  scale: Scale,
  school: School,
  scissors: Scissors,
  'scroll-text': ScrollText,
  shield: Shield,
  signature: Signature,
  siren: Siren,
  smartphone: Smartphone,
  stamp: Stamp,
  stethoscope: Stethoscope,
  syringe: Syringe,
  tag: Tag,
  tent: Tent,
  ticket: Ticket,
  toothbrush: Toothbrush,
  trash: Trash,
  'triangle-exclamation-point': TriangleExclamationPoint,
  umbrella: Umbrella,
  user: User,
  users: Users,
  utensils: Utensils,
  'washing-machine': WashingMachine,
  wifi: Wifi,
  wrench: Wrench,
} satisfies Record<IconName, LucideIcon>;
