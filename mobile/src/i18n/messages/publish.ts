import type { MessageTable } from '../messageTable';

export const publish = {
  addPhoto: { fr: 'Ajouter une photo', en: 'Add a photo' },
  takePhoto: { fr: 'Prendre une photo', en: 'Take a photo' },
  chooseFromGallery: { fr: 'Choisir dans la galerie', en: 'Choose from the gallery' },
  cameraDenied: {
    fr: 'Luumo n’a pas accès à l’appareil photo. Choisissez une photo dans la galerie.',
    en: 'Luumo has no access to the camera. Choose a photo from the gallery instead.',
  },
  pickFailed: {
    fr: 'Aucune photo n’a pu être ouverte. Choisissez-en une autre dans la galerie.',
    en: 'No photo could be opened. Choose another from the gallery.',
  },
} satisfies MessageTable;
