import { z } from 'zod';

import { idSchema, isoDateSchema, timestampSchema } from './primitives';

export const PROFILE_KINDS = ['person', 'pet', 'home'] as const;
export const MAX_PROFILE_NAME_LENGTH = 80;

export const profileSchema = z.object({
  id: idSchema,
  kind: z.enum(PROFILE_KINDS),
  name: z.string().min(1).max(MAX_PROFILE_NAME_LENGTH),
  /** The document that holds the photo. It is not listed or counted with the other documents. */
  photoId: idSchema.nullable(),
  birthDate: isoDateSchema.nullable(),
  species: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileKind = Profile['kind'];

export const PROFILE_KIND_LABELS = {
  person: 'Person',
  pet: 'Pet',
  home: 'Home',
} satisfies Record<ProfileKind, string>;
