import type { HiddenCategoriesSetting } from '@hearthfile/backup';
import type { CategoryCode } from '@hearthfile/domain';

/** In memory, for a backup service that runs without the app's settings store. */
export function createHiddenCategoriesSetting(): HiddenCategoriesSetting {
  let hiddenCategories: CategoryCode[] = [];
  const listeners = new Set<() => void>();
  return {
    getHiddenCategories: () => hiddenCategories,
    setHiddenCategories(categories) {
      hiddenCategories = categories;
      listeners.forEach((listener) => listener());
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
