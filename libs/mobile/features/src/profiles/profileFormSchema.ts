import {
  type Attachment,
  getToday,
  MAX_PROFILE_NAME_LENGTH,
  PROFILE_KINDS,
} from '@hearthfile/domain';
import type { ProfileInput } from '@hearthfile/vault';
import { z } from 'zod';

export const profileFormSchema = z
  .object({
    kind: z.enum(PROFILE_KINDS),
    name: z
      .string()
      .trim()
      .overwrite((name) => name.replace(/\s+/g, ' '))
      .min(1, 'Enter a name')
      .max(MAX_PROFILE_NAME_LENGTH, `Use ${MAX_PROFILE_NAME_LENGTH} characters or fewer`),
    species: z.string().trim(),
    birthDate: z.string().refine((date) => date <= getToday(), 'Choose today or an earlier day'),
    photo: z.custom<Attachment | null>(),
  })
  .transform(({ species, birthDate, ...inputs }): ProfileInput => ({
    ...inputs,
    species: inputs.kind === 'pet' && species !== '' ? species : null,
    birthDate: inputs.kind !== 'home' && birthDate !== '' ? birthDate : null,
  }));

type ProfileFormInputs = z.input<typeof profileFormSchema>;

export function toProfileFormInputs(profile: Partial<ProfileInput>): ProfileFormInputs {
  return {
    kind: profile.kind ?? 'person',
    name: profile.name ?? '',
    species: profile.species ?? '',
    birthDate: profile.birthDate ?? '',
    photo: profile.photo ?? null,
  };
}
