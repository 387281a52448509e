import type { FileSource } from '@hearthfile/device';
import type { Action } from '@hearthfile/ui';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';

const SOURCE_BUTTONS = {
  camera: { label: 'Take a photo', icon: Camera },
  photoLibrary: { label: 'Choose from photos', icon: Image },
  pdf: { label: 'Add a PDF', icon: FileText },
} satisfies Record<FileSource, Omit<Action, 'onPress'>>;

export function buildSourceActions(
  sources: readonly FileSource[],
  onSelect: (source: FileSource) => void,
): Action[] {
  return sources.map((source) => ({ ...SOURCE_BUTTONS[source], onPress: () => onSelect(source) }));
}
