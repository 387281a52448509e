// lucide publishes types for its index only.
declare module 'lucide/dist/esm/icons/*.mjs' {
  import type { IconNode } from 'lucide';

  const iconNode: IconNode;
  export default iconNode;
}
