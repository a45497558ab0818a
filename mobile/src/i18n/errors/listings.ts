import type { LISTING_ERRORS } from '@luumo/contract/errors/listings';

import type { MessageTable } from '../messageTable';

export const listingErrors: MessageTable<keyof typeof LISTING_ERRORS> = {
  category_required: { fr: 'Choisissez une catégorie.', en: 'Choose a category.' },
  title_length: {
    fr: 'Le titre doit compter de 5 à 80 caractères.',
    en: 'The title must have 5 to 80 characters.',
  },
  unit_length: {
    fr: 'Choisissez une unité, ou écrivez-la en 30 caractères au plus.',
    en: 'Choose a unit, or type one of 30 characters at most.',
  },
  town_unknown: { fr: 'Choisissez une ville dans la liste.', en: 'Choose a town from the list.' },
  town_outside_region: {
    fr: 'Cette ville n’est pas dans la région choisie.',
    en: 'This town is not in the chosen region.',
  },
  map_point_invalid: {
    fr: 'Cette position est hors du Cameroun.',
    en: 'This position is outside Cameroon.',
  },
  photo_required: { fr: 'Ajoutez au moins une photo.', en: 'Add at least one photo.' },
  photo_duplicate: { fr: 'La même photo figure deux fois.', en: 'The same photo appears twice.' },
  photo_limit_exceeded: {
    fr: '3 photos au maximum, ou 10 avec l’option Photos en plus.',
    en: 'Use 3 photos at most, or 10 with Extra images.',
  },
  upload_not_found: {
    fr: 'Une photo doit être renvoyée. Réessayez.',
    en: 'A photo must be sent again. Try again.',
  },
  upload_missing_file: {
    fr: 'La photo n’est pas arrivée. Réessayez.',
    en: 'The photo did not arrive. Try again.',
  },
  upload_too_large: { fr: 'Cette photo dépasse 15 Mo.', en: 'This photo is larger than 15 MB.' },
  upload_too_many_pixels: {
    fr: 'Cette photo dépasse 60 mégapixels.',
    en: 'This photo has more than 60 megapixels.',
  },
  upload_not_image: {
    fr: 'Ce fichier n’est pas une photo lisible. Choisissez-en une autre.',
    en: 'This file is not a readable photo. Choose another.',
  },
  upload_heic: {
    fr: 'Le format HEIC ne peut pas être lu ici. Enregistrez la photo en JPEG, puis réessayez.',
    en: 'HEIC photos cannot be read here. Save the photo as JPEG, then try again.',
  },
  listing_state_conflict: {
    fr: 'L’état de l’annonce ne permet pas cette action.',
    en: 'The listing’s current state does not allow this.',
  },
  listing_renewal_used: {
    fr: 'Le renouvellement gratuit a déjà servi. Prolongez l’annonce avec des crédits.',
    en: 'The free renewal is used. Extend the listing with credits.',
  },
};
