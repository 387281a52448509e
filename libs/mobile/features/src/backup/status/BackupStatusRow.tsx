import { type BackupPhase, getBackupPhase } from '@hearthfile/backup';
import { IconTile, type PaletteName, Row } from '@hearthfile/ui';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { useBackupStatus } from '../useBackup';
import { useBackupStatusTexts } from './useBackupStatusTexts';

/** Only a finished upload has the check mark and the accent color. */
const TILES = {
  loading: { icon: Cloud, palette: 'neutral' },
  nothingToBackUp: { icon: Cloud, palette: 'neutral' },
  pending: { icon: Clock, palette: 'neutral' },
  backingUp: { icon: CloudUpload, palette: 'blue' },
  waitingToUpload: { icon: Clock, palette: 'warning' },
  backedUp: { icon: CloudCheck, palette: 'accent' },
  paused: { icon: CloudOff, palette: 'warning' },
} satisfies Record<BackupPhase, { icon: LucideIcon; palette: PaletteName }>;

export function BackupStatusRow(): ReactNode {
  const phase = useBackupStatus(getBackupPhase);
  const { title, detail } = useBackupStatusTexts();
  return <Row leading={<IconTile {...TILES[phase]} />} title={title} subtitle={detail} />;
}
