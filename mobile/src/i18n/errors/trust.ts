import type { TRUST_ERRORS } from '@luumo/contract/errors/trust';

import type { MessageTable } from '../messageTable';

export const trustErrors: MessageTable<keyof typeof TRUST_ERRORS> = {
  business_profile_exists: {
    fr: 'Vous avez déjà un profil professionnel.',
    en: 'You already have a business profile.',
  },
};
