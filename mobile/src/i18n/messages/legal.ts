import type { MessageTable } from '../messageTable';

export const legal = {
  contact: { fr: 'Une question ? Écrivez-nous', en: 'Questions? Write to us' },

  terms: { fr: 'Conditions d’utilisation', en: 'Terms of use' },
  serviceTitle: { fr: 'Ce que fait Luumo', en: 'What Luumo does' },
  serviceBody: {
    fr: 'Luumo met en relation vendeurs et acheteurs. Nous ne vendons pas les produits, ne les contrôlons pas et ne détenons l’argent de personne. Vous payez le vendeur directement : vérifiez la marchandise et payez à la livraison.',
    en: 'Luumo brings sellers and buyers together. We do not sell or inspect the goods, and we hold no one’s money. You pay the seller directly, so check the goods and pay on delivery.',
  },
  listingsTitle: { fr: 'Vos annonces', en: 'Your listings' },
  listingsBody: {
    fr: 'Ne publiez que ce que vous avez le droit de vendre, avec de vraies photos et un vrai prix. Vous nous autorisez à montrer l’annonce au public. Une annonce est gratuite, dure 30 jours et se renouvelle une fois sans frais.',
    en: 'List only what you have the right to sell, with true photos and a true price. You allow us to show the listing to the public. A listing is free, lasts 30 days and can be renewed once at no cost.',
  },
  purchasesTitle: { fr: 'Les crédits', en: 'Credits' },
  purchasesBody: {
    fr: 'Un crédit coûte 100 FCFA et achète de la visibilité, sans garantie de vente. Les crédits ne se reconvertissent pas en argent et sont perdus si vous supprimez votre compte. Ils vous sont rendus si un partenaire refuse ou ne répond pas sous 7 jours, ou si une bannière est refusée, annulée avant examen ou non examinée sous 7 jours.',
    en: 'A credit costs 100 FCFA and buys visibility, with no promise of a sale. Credits cannot be turned back into money, and are lost if you delete your account. You get them back if a partner declines or is silent for 7 days, or if a banner is rejected, cancelled before review or unreviewed for 7 days.',
  },
  moderationTitle: { fr: 'La modération', en: 'Moderation' },
  moderationBody: {
    fr: 'La fraude, les injures, le spam et les produits interdits peuvent entraîner le masquage d’une annonce ou la suspension d’un compte. Une annonce signalée par trois personnes est masquée jusqu’à la décision d’un modérateur. Pour contester une décision, écrivez-nous.',
    en: 'Fraud, abuse, spam and prohibited goods can get a listing hidden or an account suspended. Reports from three people hide a listing until a moderator decides. To contest a decision, write to us.',
  },

  privacy: { fr: 'Confidentialité', en: 'Privacy notice' },
  collectedTitle: { fr: 'Ce que nous conservons', en: 'What we keep' },
  collectedBody: {
    fr: 'Votre adresse e-mail, votre nom, votre région et, si vous le vérifiez, votre numéro. Ce que vous publiez ou envoyez, vos favoris, alertes, avis, signalements et paiements, ainsi que les annonces dont vous avez contacté le vendeur. Vos sessions, vos clés d’accès et l’identifiant de notification de votre téléphone. Les données de lieu des photos sont effacées, et le point d’une annonce est arrondi à environ 1 km.',
    en: 'Your email address, name, region and, if you verify it, your number. What you publish or send; your favourites, alerts, ratings, reports and payments; and the listings whose seller you contacted. Your sessions, your passkeys and your phone’s notification id. Location tags are removed from photos, and a listing’s map point is rounded to about 1 km.',
  },
  visibleTitle: { fr: 'Qui voit quoi', en: 'Who sees what' },
  visibleBody: {
    fr: 'Votre nom, votre région, vos annonces et vos avis sont publics. Votre adresse e-mail n’est jamais montrée aux autres. Votre numéro n’est donné qu’à une personne connectée qui demande à vous joindre. Vos messages sont lus par votre correspondant, et par un modérateur s’ils sont signalés. Les modérateurs peuvent consulter un paiement pour vous aider.',
    en: 'Your name, region, listings and ratings are public. Your email address is never shown to others. Your number goes only to a signed-in person who asks to reach you. Your messages are read by the person you write to, and by a moderator if they are reported. Moderators can look up a payment to help you.',
  },
  recipientsTitle: { fr: 'Qui reçoit des données', en: 'Who receives data' },
  recipientsBody: {
    fr: 'MTN ou Orange reçoit le numéro du payeur et le montant. Les codes passent par nos services d’e-mail et de SMS. Les notifications passent par Google ou Apple, sans le texte des messages. Si les rapports de plantage sont activés, Sentry reçoit l’erreur technique, les caractéristiques de votre téléphone et l’identifiant de votre compte. Nous ne vendons aucune donnée.',
    en: 'MTN or Orange receives the payer’s number and the amount. Codes pass through our email and SMS services. Notifications pass through Google or Apple, without the text of messages. If crash reports are on, Sentry receives the technical error, your phone’s technical details and your account id. We sell no data.',
  },
  retentionTitle: { fr: 'Après la suppression', en: 'After deletion' },
  retentionBody: {
    fr: 'Supprimer votre compte efface vos profils, annonces, photos et messages. Les commandes restent pour la comptabilité, sans votre nom ni votre numéro, tout comme la trace des signalements et des décisions de modération. Vos correspondants gardent leurs propres messages. Si le compte était suspendu, une empreinte illisible de votre adresse e-mail est gardée un an pour maintenir la suspension. Nos sauvegardes gardent les anciennes données jusqu’à leur remplacement.',
    en: 'Deleting your account erases your profiles, listings, photos and messages. Orders stay for our accounts, without your name or number, as does the record of reports and moderation decisions. The people you wrote to keep their own messages. If the account was suspended, an unreadable fingerprint of your email address is kept for a year so that the suspension holds. Our backups keep old data until they are replaced.',
  },
  choicesTitle: { fr: 'Vos droits', en: 'Your rights' },
  choicesBody: {
    fr: 'Dans les paramètres, vous pouvez corriger votre profil, télécharger vos données ou supprimer votre compte. C’est aussi possible depuis un navigateur si vous avez perdu votre téléphone.',
    en: 'In Settings you can correct your profile, download your data or delete your account. You can also do this in a browser if you have lost your phone.',
  },

  prohibited: { fr: 'Produits interdits', en: 'Prohibited goods' },
  wildlifeTitle: { fr: 'Faune et forêt', en: 'Wildlife and forest' },
  wildlifeBody: {
    fr: 'Les espèces protégées, vivantes ou mortes : viande de brousse, ivoire, écailles de pangolin, peaux. Le bois et le charbon issus d’une coupe illégale.',
    en: 'Protected species, alive or dead: bushmeat, ivory, pangolin scales, skins. Timber and charcoal from illegal logging.',
  },
  dangerousTitle: { fr: 'Produits dangereux', en: 'Dangerous goods' },
  dangerousBody: {
    fr: 'Les armes, munitions, explosifs et stupéfiants. Les pesticides et médicaments vétérinaires interdits, non homologués ou périmés. Les animaux malades et les aliments avariés.',
    en: 'Weapons, ammunition, explosives and narcotics. Banned, unapproved or expired pesticides and veterinary drugs. Sick animals and spoiled food.',
  },
  dishonestTitle: { fr: 'Vol et tromperie', en: 'Theft and deception' },
  dishonestBody: {
    fr: 'Les biens et le bétail volés, le carburant de contrebande, les semences et engrais contrefaits, les placements douteux et toute offre de travail forcé ou de travail d’enfants.',
    en: 'Stolen goods and livestock, smuggled fuel, counterfeit seed and fertiliser, investment schemes, and any offer of forced or child labour.',
  },

  credits: { fr: 'Sources des données', en: 'Data credits' },
  placesTitle: { fr: 'Villes', en: 'Towns' },
  placesBody: {
    fr: 'Noms et positions adaptés de GeoNames (geonames.org, CC BY 4.0) ainsi que d’OCHA et de l’Institut National de Cartographie du Cameroun (CC BY-IGO).',
    en: 'Names and positions are adapted from GeoNames (geonames.org, CC BY 4.0), and from OCHA and the Institut National de Cartographie du Cameroun (CC BY-IGO).',
  },
  vocabularyTitle: { fr: 'Produits et prix', en: 'Products and prices' },
  vocabularyBody: {
    fr: 'Le catalogue des produits et les traductions des unités ont été établis par un modèle de langage et peuvent contenir des erreurs. Le guide des prix repose uniquement sur les prix demandés sur Luumo.',
    en: 'The product catalogue and the translations of units were compiled by a language model, and may hold mistakes. The price guide uses only the prices asked on Luumo.',
  },
  artworkTitle: { fr: 'Police et icônes', en: 'Typeface and icons' },
  artworkBody: {
    fr: 'Figtree (SIL Open Font License) et Lucide (licence ISC).',
    en: 'Figtree (SIL Open Font License) and Lucide (ISC licence).',
  },
} satisfies MessageTable;
