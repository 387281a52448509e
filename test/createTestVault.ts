import { openVault, type Vault } from '@hearthfile/vault';

import { buildProfile } from './builders';
import { createTestPhone, type TestPhone } from './createTestPhone';

interface TestVault {
  phone: TestPhone;
  vault: Vault;
  /** The id of the vault's one profile, Maya Rivera. */
  profileId: string;
}

export async function createTestVault(): Promise<TestVault> {
  const phone = createTestPhone();
  const vault = await openVault(phone.services);
  const profile = await vault.profiles.saveProfile(buildProfile());
  return { phone, vault, profileId: profile.id };
}
