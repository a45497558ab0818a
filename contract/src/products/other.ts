import type { ProductGroup } from './productRow';

/** Model-labelled. Cash crops, spices and processed goods. */
export const OTHER: readonly ProductGroup[] = [
  {
    rows: [
      ['cocoa', 'kg', 'cacao|fèves de cacao', 'cocoa|cocoa beans'],
      ['coffee', 'kg', 'café', 'coffee|coffee beans'],
      ['cotton', 'kg', 'coton|coton graine', 'cotton'],
      ['rubber', 'kg', 'caoutchouc|latex', 'rubber'],
      ['tea', 'kg', 'thé', 'tea'],
      ['tobacco', 'kg', 'tabac', 'tobacco'],
      ['palm_nut', 'bunch', 'noix de palme|régime de palme', 'palm nuts|palm fruit', 'banga'],
      ['palm_kernel', 'bag', 'palmiste|noix de palmiste', 'palm kernel'],
      ['cashew', 'kg', 'noix de cajou|anacarde|cajou', 'cashew|cashew nuts'],
      ['kola_nut', 'kg', 'noix de kola|noix de cola|kola|cola', 'kola nut|cola nut', 'goro'],
      ['gum_arabic', 'kg', 'gomme arabique', 'gum arabic'],
      ['roselle', 'bag', 'foléré|oseille', 'roselle|hibiscus', 'bissap|zobo'],
      ['moringa', 'kg', 'moringa', 'moringa'],
      ['baobab', 'kg', 'baobab|pain de singe', 'baobab'],
      ['tamarind', 'kg', 'tamarin', 'tamarind'],
      ['lemongrass', 'bundle', 'citronnelle', 'lemon grass', 'fever grass'],
      ['aloe', 'piece', 'aloe vera|aloès', 'aloe vera'],
      ['bamboo', 'piece', 'bambou', 'bamboo'],
      ['rattan', 'bundle', 'rotin', 'rattan'],
      ['spice', 'kg', 'épices|condiments', 'spices'],
    ],
  },
  {
    parentId: 'coffee',
    rows: [
      ['arabica', 'kg', 'café arabica|arabica', 'arabica coffee'],
      ['robusta', 'kg', 'café robusta|robusta', 'robusta coffee'],
    ],
  },
  {
    parentId: 'kola_nut',
    rows: [['bitter_kola', 'kg', 'petit cola', 'bitter kola|bitter cola', 'bita kola|mbita cola']],
  },
  {
    parentId: 'spice',
    rows: [
      ['peppercorn', 'kg', 'poivre', 'peppercorn'],
      [
        'njansang',
        'kg',
        'njansang',
        'njangsa',
        'djansang|ndjansang|njasang|essessang|ezezang|akpi',
      ],
      ['egusi', 'cup', 'pistache|graines de courge', 'egusi|melon seeds|egusi seeds', 'egussi'],
      ['bush_mango', 'bucket', 'mangue sauvage', 'bush mango', 'ndo’o|andok|ogbono'],
      ['alligator_pepper', 'kg', 'mbongo|maniguette', 'alligator pepper'],
      ['african_nutmeg', 'kg', 'pèbè', 'African nutmeg'],
      ['country_onion', 'kg', 'rondelles', 'country onion', 'olom'],
      ['aidan_fruit', 'piece', 'quatre côtés|4 côtés', 'aidan fruit', 'esesse|4 sides|prekese'],
      ['turmeric', 'kg', 'curcuma', 'turmeric'],
      ['clove', 'kg', 'clou de girofle|girofle', 'cloves'],
      ['cinnamon', 'kg', 'cannelle', 'cinnamon'],
      ['vanilla', 'kg', 'vanille', 'vanilla'],
    ],
  },
  {
    parentId: 'peppercorn',
    rows: [
      ['white_pepper', 'kg', 'poivre blanc', 'white pepper'],
      ['black_pepper', 'kg', 'poivre noir', 'black pepper|bush pepper'],
    ],
  },
  {
    isDerived: true,
    rows: [
      ['honey', 'litre', 'miel', 'honey'],
      ['oil', 'litre', 'huile', 'oil'],
      ['beeswax', 'kg', 'cire d’abeille|cire', 'beeswax|wax'],
      ['propolis', 'kg', 'propolis', 'propolis'],
      ['shea_butter', 'kg', 'beurre de karité|karité', 'shea butter|shea'],
      ['cocoa_butter', 'kg', 'beurre de cacao', 'cocoa butter'],
      ['cocoa_powder', 'kg', 'poudre de cacao|cacao en poudre', 'cocoa powder'],
      ['groundnut_paste', 'bucket', 'pâte d’arachide', 'groundnut paste|peanut butter'],
      [
        'tomato_paste',
        'carton',
        'concentré de tomate|tomate concentrée|purée de tomate',
        'tomato paste',
      ],
      ['plantain_chips', 'carton', 'chips de plantain', 'plantain chips'],
      ['palm_wine', 'litre', 'vin de palme|vin de raphia', 'palm wine|raffia wine', 'matango'],
      ['juice', 'litre', 'jus', 'juice'],
    ],
  },
  {
    parentId: 'cassava',
    rows: [['cassava_stick', 'bundle', 'bâton de manioc', 'cassava stick', 'bobolo|miondo']],
  },
  {
    parentId: 'oil',
    isDerived: true,
    rows: [
      ['palm_oil', 'jerrycan', 'huile de palme|huile rouge', 'palm oil|red oil'],
      ['palm_kernel_oil', 'litre', 'huile de palmiste', 'palm kernel oil', 'manyanga'],
      ['groundnut_oil', 'litre', 'huile d’arachide', 'groundnut oil'],
      ['coconut_oil', 'litre', 'huile de coco', 'coconut oil'],
      ['cottonseed_oil', 'litre', 'huile de coton', 'cottonseed oil'],
      ['soybean_oil', 'litre', 'huile de soja', 'soya oil'],
      ['neem_oil', 'litre', 'huile de neem', 'neem oil'],
    ],
  },
];
