import Bird from 'lucide-react-native/icons/bird';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import Rabbit from 'lucide-react-native/icons/rabbit';

/** A profile stores the label. Any other species is stored as the user typed it. */
export const COMMON_SPECIES = [
  { label: 'Dog', icon: Dog },
  { label: 'Cat', icon: Cat },
  { label: 'Bird', icon: Bird },
  { label: 'Rabbit', icon: Rabbit },
];
