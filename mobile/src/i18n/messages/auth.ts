import type { MessageTable } from '../messageTable';

export const auth = {
  signIn: { fr: 'Se connecter', en: 'Sign in' },
  required: { fr: 'Connectez-vous pour continuer', en: 'Sign in to continue' },
  title: { fr: 'Bienvenue au marché', en: 'Welcome to the market' },
  intro: {
    fr: 'Pas de mot de passe : nous vous envoyons un code par e-mail.',
    en: 'No password needed: we email you a code.',
  },
  email: { fr: 'Adresse e-mail', en: 'Email address' },
  sendCode: { fr: 'Recevoir un code', en: 'Send me a code' },
  codeTitle: { fr: 'Saisissez votre code', en: 'Enter your code' },
  codeSent: {
    fr: 'Code envoyé à {{recipient}}. Il est valable {{minutes}} minutes.',
    en: 'We sent a code to {{recipient}}. It is valid for {{minutes}} minutes.',
  },
  code: { fr: 'Code à six chiffres', en: 'Six-digit code' },
  resendCode: { fr: 'Renvoyer un code', en: 'Send another code' },
  codeResent: { fr: 'Un nouveau code est en route.', en: 'A new code is on its way.' },
  changeEmail: { fr: 'Changer d’adresse', en: 'Use another address' },
  detailsTitle: { fr: 'Faisons connaissance', en: 'Tell us who you are' },
  detailsIntro: {
    fr: 'Votre nom apparaît sur vos annonces et vos messages.',
    en: 'Your name appears on your listings and messages.',
  },
  name: { fr: 'Votre nom', en: 'Your name' },
  acceptance: {
    fr: 'En continuant, vous acceptez nos conditions d’utilisation et notre politique de confidentialité.',
    en: 'By continuing, you accept our terms of use and privacy notice.',
  },
  terms: { fr: 'Conditions', en: 'Terms' },
  privacy: { fr: 'Confidentialité', en: 'Privacy' },
  sessionExpired: {
    fr: 'Votre session a pris fin. Reconnectez-vous.',
    en: 'Your session has ended. Sign in again.',
  },
  or: { fr: 'ou', en: 'or' },
  usePasskey: { fr: 'Utiliser une clé d’accès', en: 'Use a passkey' },
  passkeyNotUsed: {
    fr: 'Aucune clé d’accès n’a été utilisée. Réessayez ou demandez un code.',
    en: 'No passkey was used. Try again, or ask for a code.',
  },
  passkeyOfferTitle: { fr: 'Plus besoin de code', en: 'Skip the code next time' },
  passkeyIntro: {
    fr: 'Avec une clé d’accès, vous ouvrez votre compte comme vous déverrouillez votre téléphone.',
    en: 'With a passkey, you sign in the same way that you unlock your phone.',
  },
  passkeySharedDevice: {
    fr: 'À éviter sur un téléphone partagé : toute personne qui le déverrouille pourrait ouvrir votre compte.',
    en: 'Avoid it on a shared phone: anyone who can unlock it could open your account.',
  },
  createPasskey: { fr: 'Créer une clé d’accès', en: 'Create a passkey' },
  passkeyNotCreated: {
    fr: 'Aucune clé d’accès n’a été créée : la demande a été annulée, ou cet appareil en a déjà une.',
    en: 'No passkey was created: the request was cancelled, or this device already has one.',
  },
  notNow: { fr: 'Plus tard', en: 'Not now' },
} satisfies MessageTable;
