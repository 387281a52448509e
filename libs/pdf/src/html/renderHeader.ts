import { tints } from '@hearthfile/design-tokens';
import { getInitials, getProfileTint, type Profile } from '@hearthfile/domain';

import type { PrintoutHeader } from '../content/Printout';
import { type Markup, markup } from './markup';
import { renderIcon } from './renderIcon';

const SPECIES_ICON_NAMES = ['bird', 'cat', 'dog', 'rabbit'] as const;

function renderAvatar(profile: Profile, photoUri: string | null): Markup {
  if (photoUri) return markup`<img class="avatar" alt="" src="${photoUri}">`;

  const { foreground, background } = tints[getProfileTint(profile)].light;
  const speciesIconName = SPECIES_ICON_NAMES.find(
    (name) => name === profile.species?.toLowerCase(),
  );
  const symbols = {
    person: getInitials(profile.name),
    pet: renderIcon(speciesIconName ?? 'paw-print'),
    home: renderIcon('house'),
  };
  return markup`<div class="avatar" style="color: ${foreground}; background: ${background}">${symbols[profile.kind]}</div>`;
}

export function renderHeader(
  { title, profile, subtitle }: PrintoutHeader,
  photoUri: string | null,
): Markup {
  return markup`
    <header>
      ${profile && renderAvatar(profile, photoUri)}
      <div>
        <p class="overline">${profile ? title : 'Hearthfile'}</p>
        <h1 class="text">${profile ? profile.name : title}</h1>
        <p class="muted">${subtitle}</p>
      </div>
    </header>`;
}
