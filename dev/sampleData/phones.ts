import { verifyPhoneBySms } from '../phones';
import type { SampleAccountKey } from './accounts';
import type { SampleData } from './sampleData';

const WITHOUT_PHONE: string[] = ['moderator', 'kadey', 'mvila'] satisfies SampleAccountKey[];
const WITHOUT_WHATSAPP: string[] = [
  'mbam',
  'vina',
  'benoue',
  'diamare',
] satisfies SampleAccountKey[];

export async function verifySamplePhones({ stack, accounts }: SampleData): Promise<void> {
  await Promise.all(
    Object.entries(accounts).map(async ([key, account], index) => {
      if (WITHOUT_PHONE.includes(key)) return;
      await verifyPhoneBySms(stack, account, `+2376700000${String(index).padStart(2, '0')}`);
      if (!WITHOUT_WHATSAPP.includes(key)) await account.api.patch('/me', { whatsappOptIn: true });
    }),
  );
}
