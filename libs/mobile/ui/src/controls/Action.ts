import type { LucideIcon } from 'lucide-react-native';

/** Something that the user can do, for a primitive to draw as its own kind of button. */
export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}
