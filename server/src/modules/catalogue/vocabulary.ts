// The words of a search or a listing that are not products. All lists are model-labelled.

function splitNames(...lines: string[]): string[] {
  return lines.flatMap((line) => line.split('|'));
}

/** Skipped inside a name. After a product, they introduce its complement: "lait de vache". */
export const LINKING_WORDS = splitNames('de|d|du|des|à|au|aux|en|le|la|les|l|of|in|on|from');

/** The products that follow these words are not the one on offer: "maïs pour provende". */
export const PURPOSE_WORDS = splitNames(
  'pour|avec|sans|contre|nourri|nourris|nourrie|nourries',
  'for|with|without|against|fed',
);

export const CONJUNCTIONS = splitNames('et|ou|and|or');

/** Without their accent, these names are also common grammatical words. */
export const AMBIGUOUS_WORDS = splitNames('mais|son|the|est');

/** A search ignores these, unless it has no other words. */
export const FILLER_WORDS = splitNames(
  'je|j|nous|vous|moi|me|mon|ma|mes|un|une|ce|cette|ces|c|n|s|t|qu|qui|que|quel|quelle|y',
  'cherche|cherchons|chercher|recherche|veux|voudrais|aimerais|ai|besoin|trouver|peux|puis',
  'achat|achète|acheter|vend|vendre|vente|vendeur|fournisseur|grossiste|producteur|offre|annonce',
  'prix|combien|coûte|pas|moins|cher|chère|bon|bonne|meilleur|marché|promo|qualité|bien|très',
  'disponible|dispo|urgent|svp|stp|s’il vous plaît|bonjour|merci|détail|quantité|stock|lot',
  'près|proche|autour|vers|chez|dans|sur|par|ville|région|Cameroun|c’est|qui est|quel est|est-ce',
  'produit|grain|variété|race|beau|belle|fête|Tabaski|Noël|product|variety|breed|fine|Christmas',
  'i|im|am|we|my|an|any|some|is|are|do|can|to|at|who|what|where|how much|has|have|get',
  'looking|want|wanted|need|needed|find|buy|buying|sell|selling|sale|seller|supplier|dealer',
  'price|cost|cheap|cheapest|affordable|good|best|nice|quality|well|very|wholesale|retail|bulk',
  'available|please|pls|hello|near|nearby|around|town|Cameroon',
);

/** With a number before them, these state an amount, which a search ignores. */
export const CURRENCY_WORDS = splitNames('f|fr|frs|franc|fcfa|cfa|xaf');

/** Each line holds the French and English forms of one property. Its first word is its id. */
export const QUALIFIERS = [
  'fresh|freshly|frais|fraîche',
  'new harvest|new season|nouvelle récolte|nouvelle saison',
  'dry|dried|sec|sèche|séchée',
  'smoked|fumé|fumée',
  'frozen|congelé|congelée|surgelé|surgelée',
  'live|alive|vivant|vivante|sur pied',
  'ripe|mûr|mûre',
  'sweet|doux|douce|sucré|sucrée',
  'white|blanc|blanche',
  'yellow|jaune',
  'red|rouge',
  'black|noir|noire',
  'green|vert|verte',
  'purple|violet|violette',
  'big|large|gros|grosse|grand|grande',
  'giant|géant|géante',
  'medium|moyen|moyenne',
  'small|petit|petite',
  'size|calibre|taille',
  'flesh|chair',
  'young|jeune',
  'adult|adulte',
  'old|spent|vieux|vieille|réformé|réformée',
  'male',
  'female|femelle',
  'breeding|reproducteur|reproductrice',
  'fat|fattened|engraissé|engraissée|gras',
  'vaccinated|vacciné|vaccinée',
  'weaned|sevré|sevrée',
  'organic|bio|biologique|organique',
  'natural|naturel|naturelle|pure|pur|antibiotic-free',
  'local|locale',
  'imported|importé|importée',
  'shelled|hulled|peeled|décortiqué|décortiquée|épluché|épluchée',
  'washed|lavé|lavée',
  'sorted|trié|triée',
  'sliced|coupé|coupée|découpé|découpée',
  'powder|ground|poudre|moulu|moulue|écrasé|écrasée',
  'roasted|grilled|grillé|grillée|torréfié|torréfiée',
  'fermented|fermenté|fermentée',
  'parboiled|étuvé',
  'refined|raffiné|raffinée',
  'improved|amélioré|améliorée',
  'hybrid|hybride',
  'certified|certifié|certifiée',
  'grafted|greffé|greffée',
  'starter|démarrage',
  'grower|croissance',
  'finisher|finition',
  'new|neuf|neuve',
  'used|second hand|fairly used|occasion|seconde main',
  'automatic|automatique',
  'manual|manuel|manuelle',
  'electric|électrique',
  'solar|solaire',
  'engine|motor|motorised|moteur|motorisé|motorisée',
  'petrol|essence',
  'diesel|gasoil',
  'inch|pouce',
  'day|jour',
  'week|semaine',
  'month|mois',
  'delivery|delivered|livraison|livré|livrée',
  'rent|rental|hire|location|louer',
  'reseller|revendeur|revendeuse|bayam sellam|buyam sellam|buyam sell',
].map((line) => splitNames(line));

export const TOWN_NICKNAMES: Record<string, string[]> = {
  Bamenda: ['Bda', 'Abakwa'],
  Douala: ['Dla'],
  Ngaoundéré: ['Ndéré'],
  Yaoundé: ['Ydé', 'Ongola'],
};
