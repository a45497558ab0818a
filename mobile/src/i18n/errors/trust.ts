import type { TRUST_ERRORS } from '@luumo/contract/errors/trust';

import type { MessageTable } from '../messageTable';

export const trustErrors: MessageTable<keyof typeof TRUST_ERRORS> = {
  business_profile_exists: {
    fr: 'Vous avez déjà un profil professionnel.',
    en: 'You already have a business profile.',
  },
  business_profile_required: {
    fr: 'Cette action est réservée aux profils professionnels.',
    en: 'Only a business profile can do this.',
  },
  business_type_required: { fr: 'Choisissez un type d’activité.', en: 'Choose a business type.' },
  partner_flag_exists: { fr: 'Vous êtes déjà partenaire.', en: 'You are already a partner.' },
  partner_application_closed: {
    fr: 'Cette candidature a déjà été traitée.',
    en: 'This application has already been decided.',
  },
  partner_unavailable: {
    fr: 'Ce partenaire n’est plus disponible. Choisissez-en un autre : rien n’a été débité.',
    en: 'This partner is no longer available. Choose another; nothing was charged.',
  },
  partner_own_listing: {
    fr: 'Vous ne pouvez pas recommander votre propre annonce.',
    en: 'You cannot recommend your own listing.',
  },
  partner_link_exists: {
    fr: 'Vous avez déjà sollicité ce partenaire pour cette annonce. Rien de plus n’a été débité.',
    en: 'You have already asked this partner about this listing. Nothing more was charged.',
  },
  partner_link_state_conflict: {
    fr: 'Cette demande a déjà été traitée ou retirée.',
    en: 'This request has already been answered or withdrawn.',
  },
  partner_request_expired: {
    fr: 'Le délai de 7 jours est passé. Le vendeur est remboursé.',
    en: 'The 7 days to answer have passed. The seller is refunded.',
  },
  listing_required: {
    fr: 'Choisissez une de vos annonces actives.',
    en: 'Choose one of your active listings.',
  },
  banner_image_required: {
    fr: 'Ajoutez l’image de votre bannière.',
    en: 'Add an image for your banner.',
  },
  banner_weeks_out_of_range: {
    fr: 'Choisissez une durée de 1 à 4 semaines.',
    en: 'Choose a duration of 1 to 4 weeks.',
  },
  banner_review_closed: {
    fr: 'Cette bannière n’est plus en attente de validation.',
    en: 'This banner is no longer awaiting review.',
  },
};
