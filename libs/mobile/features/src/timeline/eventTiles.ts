import type { HistoryEventKind } from '@hearthfile/domain';
import type { PaletteName } from '@hearthfile/ui';
import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import Hospital from 'lucide-react-native/icons/hospital';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PersonStanding from 'lucide-react-native/icons/person-standing';

export const EVENT_TILES = {
  hospitalStay: { icon: Hospital, palette: 'blue' },
  fall: { icon: PersonStanding, palette: 'orange' },
  cognitiveChange: { icon: Brain, palette: 'fuchsia' },
  other: { icon: NotebookPen, palette: 'teal' },
} satisfies Record<HistoryEventKind, { icon: LucideIcon; palette: PaletteName }>;
