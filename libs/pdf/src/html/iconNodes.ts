/// <reference types="./lucideIcons.d.ts" />
import type { IconNode } from 'lucide';
import activity from 'lucide/dist/esm/icons/activity.mjs';
import award from 'lucide/dist/esm/icons/award.mjs';
import baby from 'lucide/dist/esm/icons/baby.mjs';
import banknote from 'lucide/dist/esm/icons/banknote.mjs';
import bath from 'lucide/dist/esm/icons/bath.mjs';
import bed from 'lucide/dist/esm/icons/bed.mjs';
import bird from 'lucide/dist/esm/icons/bird.mjs';
import bone from 'lucide/dist/esm/icons/bone.mjs';
import brain from 'lucide/dist/esm/icons/brain.mjs';
import briefcase from 'lucide/dist/esm/icons/briefcase.mjs';
import bug from 'lucide/dist/esm/icons/bug.mjs';
import bus from 'lucide/dist/esm/icons/bus.mjs';
import car from 'lucide/dist/esm/icons/car.mjs';
import cat from 'lucide/dist/esm/icons/cat.mjs';
import circlePause from 'lucide/dist/esm/icons/circle-pause.mjs';
import circleSlash from 'lucide/dist/esm/icons/circle-slash.mjs';
import clipboardCheck from 'lucide/dist/esm/icons/clipboard-check.mjs';
import clipboardList from 'lucide/dist/esm/icons/clipboard-list.mjs';
import clock from 'lucide/dist/esm/icons/clock.mjs';
import cpu from 'lucide/dist/esm/icons/cpu.mjs';
import dog from 'lucide/dist/esm/icons/dog.mjs';
import droplets from 'lucide/dist/esm/icons/droplets.mjs';
import ear from 'lucide/dist/esm/icons/ear.mjs';
import fileText from 'lucide/dist/esm/icons/file-text.mjs';
import fireExtinguisher from 'lucide/dist/esm/icons/fire-extinguisher.mjs';
import flaskConical from 'lucide/dist/esm/icons/flask-conical.mjs';
import flower from 'lucide/dist/esm/icons/flower.mjs';
import footprints from 'lucide/dist/esm/icons/footprints.mjs';
import gauge from 'lucide/dist/esm/icons/gauge.mjs';
import gem from 'lucide/dist/esm/icons/gem.mjs';
import glasses from 'lucide/dist/esm/icons/glasses.mjs';
import graduationCap from 'lucide/dist/esm/icons/graduation-cap.mjs';
import handHeart from 'lucide/dist/esm/icons/hand-heart.mjs';
import heart from 'lucide/dist/esm/icons/heart.mjs';
import heartPulse from 'lucide/dist/esm/icons/heart-pulse.mjs';
import hospital from 'lucide/dist/esm/icons/hospital.mjs';
import house from 'lucide/dist/esm/icons/house.mjs';
import idCard from 'lucide/dist/esm/icons/id-card.mjs';
import keyRound from 'lucide/dist/esm/icons/key-round.mjs';
import landmark from 'lucide/dist/esm/icons/landmark.mjs';
import luggage from 'lucide/dist/esm/icons/luggage.mjs';
import messageCircle from 'lucide/dist/esm/icons/message-circle.mjs';
import moon from 'lucide/dist/esm/icons/moon.mjs';
import paperclip from 'lucide/dist/esm/icons/paperclip.mjs';
import pawPrint from 'lucide/dist/esm/icons/paw-print.mjs';
import personWheelchair from 'lucide/dist/esm/icons/person-wheelchair.mjs';
import phone from 'lucide/dist/esm/icons/phone.mjs';
import pill from 'lucide/dist/esm/icons/pill.mjs';
import plane from 'lucide/dist/esm/icons/plane.mjs';
import plug from 'lucide/dist/esm/icons/plug.mjs';
import rabbit from 'lucide/dist/esm/icons/rabbit.mjs';
import receipt from 'lucide/dist/esm/icons/receipt.mjs';
import ruler from 'lucide/dist/esm/icons/ruler.mjs';
import scale from 'lucide/dist/esm/icons/scale.mjs';
import school from 'lucide/dist/esm/icons/school.mjs';
import scissors from 'lucide/dist/esm/icons/scissors.mjs';
import scrollText from 'lucide/dist/esm/icons/scroll-text.mjs';
import shield from 'lucide/dist/esm/icons/shield.mjs';
import signature from 'lucide/dist/esm/icons/signature.mjs';
import siren from 'lucide/dist/esm/icons/siren.mjs';
import smartphone from 'lucide/dist/esm/icons/smartphone.mjs';
import stamp from 'lucide/dist/esm/icons/stamp.mjs';
import stethoscope from 'lucide/dist/esm/icons/stethoscope.mjs';
import syringe from 'lucide/dist/esm/icons/syringe.mjs';
import tag from 'lucide/dist/esm/icons/tag.mjs';
import tent from 'lucide/dist/esm/icons/tent.mjs';
import ticket from 'lucide/dist/esm/icons/ticket.mjs';
import toothbrush from 'lucide/dist/esm/icons/toothbrush.mjs';
import trash from 'lucide/dist/esm/icons/trash.mjs';
import triangleExclamationPoint from 'lucide/dist/esm/icons/triangle-exclamation-point.mjs';
import umbrella from 'lucide/dist/esm/icons/umbrella.mjs';
import user from 'lucide/dist/esm/icons/user.mjs';
import users from 'lucide/dist/esm/icons/users.mjs';
import utensils from 'lucide/dist/esm/icons/utensils.mjs';
import washingMachine from 'lucide/dist/esm/icons/washing-machine.mjs';
import wifi from 'lucide/dist/esm/icons/wifi.mjs';
import wrench from 'lucide/dist/esm/icons/wrench.mjs';

import type { PrintIconName } from '../content/Printout';

export const ICON_NODES = {
  activity,
  award,
  baby,
  banknote,
  bath,
  bed,
  bird,
  bone,
  brain,
  briefcase,
  bug,
  bus,
  car,
  cat,
  'circle-pause': circlePause,
  'circle-slash': circleSlash,
  'clipboard-check': clipboardCheck,
  'clipboard-list': clipboardList,
  clock,
  cpu,
  dog,
  droplets,
  ear,
  'file-text': fileText,
  'fire-extinguisher': fireExtinguisher,
  'flask-conical': flaskConical,
  flower,
  footprints,
  gauge,
  gem,
  glasses,
  'graduation-cap': graduationCap,
  'hand-heart': handHeart,
  heart,
  'heart-pulse': heartPulse,
  hospital,
  house,
  'id-card': idCard,
  'key-round': keyRound,
  landmark,
  luggage,
  'message-circle': messageCircle,
  moon,
  paperclip,
  'paw-print': pawPrint,
  'person-wheelchair': personWheelchair,
  phone,
  pill,
  plane,
  plug,
  rabbit,
  receipt,
  ruler,
  scale,
  school,
  scissors,
  'scroll-text': scrollText,
  shield,
  signature,
  siren,
  smartphone,
  stamp,
  stethoscope,
  syringe,
  tag,
  tent,
  ticket,
  toothbrush,
  trash,
  'triangle-exclamation-point': triangleExclamationPoint,
  umbrella,
  user,
  users,
  utensils,
  'washing-machine': washingMachine,
  wifi,
  wrench,
} satisfies Record<PrintIconName, IconNode>;
