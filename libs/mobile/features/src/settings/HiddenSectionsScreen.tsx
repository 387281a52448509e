import { CATEGORIES, CATEGORY_CODES } from '@hearthfile/domain';
import { Card, ScreenScrollView, ScreenTitle, SwitchRow } from '@hearthfile/ui';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useSetting } from '../app/AppRuntime';
import { CategoryTile } from '../common/CatalogTile';
import { Page } from '../common/Page';

export function HiddenSectionsScreen(): ReactNode {
  const [hiddenCategories, setHiddenCategories] = useSetting('hiddenCategories');
  return (
    <Page name="Hidden sections">
      <ScreenScrollView>
        <ScreenTitle
          title="Hidden sections"
          subtitle="Turn off the sections your family doesn’t need. Their records are kept, and Search still finds them."
        />
        <Card>
          {CATEGORY_CODES.map((category) => (
            <SwitchRow
              key={category}
              leading={<CategoryTile category={category} />}
              title={CATEGORIES[category].label}
              value={hiddenCategories.includes(category) ? 'Hidden' : undefined}
              isOn={!hiddenCategories.includes(category)}
              onChange={() => setHiddenCategories(xor(hiddenCategories, [category]))}
            />
          ))}
        </Card>
      </ScreenScrollView>
    </Page>
  );
}
