import type { MessageTable } from '../messageTable';

export const settings = {
  title: { fr: 'Paramètres', en: 'Settings' },
  language: { fr: 'Langue', en: 'Language' },
  systemLanguage: { fr: 'Système', en: 'System' },
  blocked: { fr: 'Personnes bloquées', en: 'Blocked users' },
  help: { fr: 'Aide et informations', en: 'Help and information' },
  support: { fr: 'Contacter l’assistance', en: 'Contact support' },
  data: { fr: 'Mes données', en: 'My data' },
  downloadData: { fr: 'Télécharger mes données', en: 'Download my data' },
  deleteAccount: { fr: 'Supprimer mon compte et mes données', en: 'Delete my account and data' },
  version: { fr: 'Luumo, version {{version}}', en: 'Luumo, version {{version}}' },
  done: { fr: 'Terminé', en: 'Done' },
  remove: { fr: 'Retirer', en: 'Remove' },

  signOut: { fr: 'Se déconnecter', en: 'Sign out' },
  signOutTitle: { fr: 'Vous déconnecter ?', en: 'Sign out?' },
  signOutBody: {
    fr: 'Vos annonces restent en ligne, et vous retrouverez vos messages et vos crédits en vous reconnectant.',
    en: 'Your listings stay online, and your chats and credits will be here when you sign in again.',
  },
  signOutOffline: {
    fr: 'Sans réseau, des notifications peuvent encore arriver sur ce téléphone. Pour les arrêter, ouvrez Luumo dès le retour du réseau.',
    en: 'With no network, notifications may still reach this phone. To stop them, open Luumo once the network is back.',
  },
  signOutConfirm: { fr: 'Oui, me déconnecter', en: 'Yes, sign out' },

  profile: { fr: 'Mon profil', en: 'My profile' },
  editProfile: { fr: 'Modifier mon profil', en: 'Edit my profile' },
  profileIntro: {
    fr: 'Votre nom et votre région sont publics. Votre adresse e-mail ne l’est jamais.',
    en: 'Your name and region are public. Your email address never is.',
  },
  contact: { fr: 'Pour vous joindre', en: 'How buyers reach you' },
  whatsappDetail: { fr: 'Les acheteurs peuvent m’y écrire', en: 'Buyers can write to me there' },

  phone: { fr: 'Numéro de téléphone', en: 'Phone number' },
  phoneMissing: { fr: 'Pas encore vérifié', en: 'Not verified yet' },
  phonePromptTitle: { fr: 'Vérifier mon numéro', en: 'Verify my phone number' },
  phonePromptBody: {
    fr: 'Les acheteurs pourront vous appeler ou vous écrire sur WhatsApp.',
    en: 'Buyers can then call you or write on WhatsApp.',
  },
  phoneTitle: { fr: 'Vérifiez votre numéro', en: 'Verify your number' },
  phoneIntro: { fr: 'Nous vous envoyons un code par SMS.', en: 'We send you a code by SMS.' },
  mobileNumber: { fr: 'Numéro de mobile', en: 'Mobile number' },
  mobileNumberHint: {
    fr: 'Neuf chiffres, en commençant par 6.',
    en: 'Nine digits, starting with 6.',
  },
  phoneVisibility: {
    fr: 'Les acheteurs connectés verront ce numéro quand ils voudront vous joindre ou vous payer.',
    en: 'Signed-in buyers will see this number when they ask to reach or pay you.',
  },
  phoneUnavailable: { fr: 'Vérification indisponible', en: 'Verification is unavailable' },
  verifyPhone: { fr: 'Vérifier', en: 'Verify' },
  phoneVerified: { fr: 'Numéro vérifié', en: 'Verified number' },
  changePhone: { fr: 'Changer de numéro', en: 'Use another number' },
  removePhone: { fr: 'Retirer mon numéro', en: 'Remove my number' },
  removePhoneTitle: { fr: 'Retirer votre numéro ?', en: 'Remove your number?' },
  removePhoneBody: {
    fr: 'Les boutons Appeler et WhatsApp disparaîtront de vos annonces. Les acheteurs pourront toujours vous écrire dans Luumo.',
    en: 'Call and WhatsApp will disappear from your listings. Buyers can still write to you in Luumo.',
  },

  security: { fr: 'Clés d’accès et appareils', en: 'Passkeys and devices' },
  passkeys: { fr: 'Clés d’accès', en: 'Passkeys' },
  noPasskeys: { fr: 'Vous n’avez pas encore de clé d’accès.', en: 'You have no passkey yet.' },
  passkeysUnsupported: {
    fr: 'Il faut un appareil récent, avec un verrouillage d’écran, pour en créer une. Le code par e-mail fonctionne partout.',
    en: 'Creating one needs a recent device with a screen lock. The emailed code works everywhere.',
  },
  androidPasskey: { fr: 'Téléphone Android', en: 'Android phone' },
  iosPasskey: { fr: 'iPhone', en: 'iPhone' },
  webPasskey: { fr: 'Navigateur', en: 'Browser' },
  passkeyCreated: { fr: 'Créée le {{date}}', en: 'Created {{date}}' },
  passkeyUsed: { fr: 'Utilisée le {{date}}', en: 'Last used {{date}}' },
  removePasskey: { fr: 'Retirer la clé d’accès : {{name}}', en: 'Remove passkey: {{name}}' },
  removePasskeyTitle: { fr: 'Retirer cette clé d’accès ?', en: 'Remove this passkey?' },
  removePasskeyBody: {
    fr: 'Elle n’ouvrira plus votre compte. Vous pourrez toujours vous connecter avec un code.',
    en: 'It will no longer open your account. You can still sign in with a code.',
  },
  devices: { fr: 'Appareils', en: 'Devices' },
  noOtherDevices: {
    fr: 'Votre compte n’est ouvert que sur cet appareil.',
    en: 'You are signed in on this device only.',
  },
  otherDevices_one: {
    fr: 'Votre compte est aussi ouvert sur {{count}} autre appareil.',
    en: 'You are also signed in on {{count}} other device.',
  },
  otherDevices_other: {
    fr: 'Votre compte est aussi ouvert sur {{count}} autres appareils.',
    en: 'You are also signed in on {{count}} other devices.',
  },
  lostPhoneAdvice: {
    fr: 'Téléphone perdu ou prêté ? Déconnectez-le et retirez sa clé d’accès.',
    en: 'Lost or lent a phone? Sign it out and remove its passkey.',
  },
  signOutOthers: { fr: 'Déconnecter les autres appareils', en: 'Sign out of other devices' },
} satisfies MessageTable;
