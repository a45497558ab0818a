import type { Region } from '@luumo/contract/regions';

import { signInByEmail, type Account } from '../apiClient';
import type { Stack } from '../stack';

interface SampleAccount {
  email: string;
  name: string;
  region: Region;
  purpose: string;
}

function defineAccount(
  mailbox: string,
  name: string,
  region: Region,
  purpose = 'seller',
): SampleAccount {
  return { email: `${mailbox}@luumo.example`, name, region, purpose };
}

export const SAMPLE_ACCOUNTS = {
  noun: defineAccount('seller', 'Ferme du Noun (exemple)', 'west'),
  buyer: defineAccount('buyer', 'Restaurant du Port (exemple)', 'littoral', 'buyer'),
  partner: defineAccount('partner', 'Comptoir de la Mifi (exemple)', 'west', 'trusted partner'),
  moderator: defineAccount('moderator', 'Modération (exemple)', 'centre', 'moderator'),
  menoua: defineAccount('menoua', 'Jardins de la Menoua (exemple)', 'west'),
  moungo: defineAccount('moungo', 'Plantations du Moungo (exemple)', 'littoral'),
  wouri: defineAccount('wouri', 'Agri-Services Wouri (exemple)', 'littoral'),
  lekie: defineAccount('lekie', 'Vivres de la Lékié (exemple)', 'centre'),
  mbam: defineAccount('mbam', 'Ferme du Mbam (exemple)', 'centre'),
  mezam: defineAccount('mezam', 'Mezam Highland Farm (sample)', 'north_west'),
  fako: defineAccount('fako', 'Fako Growers (sample)', 'south_west'),
  vina: defineAccount('vina', 'Ranch de la Vina (exemple)', 'adamawa'),
  benoue: defineAccount('benoue', 'Grenier de la Bénoué (exemple)', 'north'),
  diamare: defineAccount('diamare', 'Récoltes du Diamaré (exemple)', 'far_north'),
  kadey: defineAccount('kadey', 'Produits de la Kadey (exemple)', 'east'),
  mvila: defineAccount('mvila', 'Terroir de la Mvila (exemple)', 'south'),
};

export type SampleAccountKey = keyof typeof SAMPLE_ACCOUNTS;
export type SampleAccounts = Record<SampleAccountKey, Account>;

export async function createSampleAccounts(stack: Stack): Promise<SampleAccounts> {
  const entries = await Promise.all(
    Object.entries(SAMPLE_ACCOUNTS).map(async ([key, { email, name, region }]) => {
      const account = await signInByEmail(stack, email);
      await account.api.patch('/me', { displayName: name, region, acceptTerms: true });
      return [key, account];
    }),
  );
  return Object.fromEntries(entries) as SampleAccounts;
}
