import type { Profile } from '@luumo/contract/accounts';
import type { BusinessDetails } from '@luumo/contract/profiles';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { generateId } from '../services/ids';
import { uploadPhoto } from '../services/photos/uploadPhoto';
import { createProfile, updateProfile } from '../services/profiles';
import { queryClient } from '../services/queryClient';
import { useUser } from './session';

interface BusinessProfileInput extends BusinessDetails {
  /** Null removes the logo; undefined keeps it. */
  logoPhotoId: string | null | undefined;
}

export function useBusinessProfile(): Profile | undefined {
  return useUser()?.profiles.find(({ kind }) => kind === 'business');
}

/** Creates the user's business profile, or updates it if it exists. */
export function useSaveBusinessProfile(): UseMutationResult<Profile, Error, BusinessProfileInput> {
  const existingProfile = useBusinessProfile();
  const [newProfileId] = useState(generateId);
  return useMutation({
    async mutationFn({ logoPhotoId, ...details }) {
      const fields = { ...details, logoKey: logoPhotoId && (await uploadPhoto(logoPhotoId)) };
      return existingProfile
        ? updateProfile(existingProfile.id, fields)
        : createProfile({ ...fields, id: newProfileId, kind: 'business' });
    },
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: ['me'] });
      // The name and the active profile affect most lists.
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
    },
  });
}
