import type { LockMethod } from '@hearthfile/device';
import type { LucideIcon } from 'lucide-react-native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { useLockState } from '../app/AppRuntime';

interface LockMethodPresentation {
  icon: LucideIcon;
  status: string;
}

const PRESENTATIONS = {
  faceId: { icon: ScanFace, status: 'Protected by Face ID' },
  touchId: { icon: Fingerprint, status: 'Protected by Touch ID' },
  biometrics: { icon: Fingerprint, status: 'Protected by biometrics' },
  passcode: { icon: RectangleEllipsis, status: 'Protected by device passcode' },
  unavailable: { icon: LockOpen, status: 'No device passcode is set' },
} satisfies Record<LockMethod, LockMethodPresentation>;

/** The icon and status text of the current `lockMethod`. */
export function useLockMethod(): LockMethodPresentation {
  return PRESENTATIONS[useLockState((state) => state.lockMethod) ?? 'unavailable'];
}
