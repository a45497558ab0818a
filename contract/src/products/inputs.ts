import type { ProductGroup } from './productRow';

/** Model-labelled. */
export const INPUTS: readonly ProductGroup[] = [
  {
    rows: [
      ['fertiliser', 'bag', 'engrais|fertilisant', 'fertiliser|fertilizer'],
      ['feed', 'bag', 'provende|aliment|nourriture', 'animal feed|feed|mash'],
      ['seed', 'kg', 'semences', 'seeds'],
      ['seedling', 'piece', 'plants|pépinière', 'seedlings|nursery'],
      ['pesticide', 'litre', 'pesticide|phytosanitaire', 'pesticide|agrochemical'],
      ['bran', 'bag', 'son|remoulage', 'bran'],
      ['oilcake', 'bag', 'tourteau', 'oil cake|cake'],
      ['fodder', 'bundle', 'fourrage|foin|ensilage|fanes|paille', 'fodder|hay|silage|straw'],
      ['fish_meal', 'bag', 'farine de poisson', 'fish meal'],
      ['bone_meal', 'bag', 'farine d’os|poudre d’os', 'bone meal'],
      ['oyster_shell', 'bag', 'coquillage|coquilles d’huître', 'oyster shell'],
      ['premix', 'bag', 'concentré|prémix|CMV', 'concentrate|premix'],
      ['spent_grain', 'bag', 'drêche', 'spent grain'],
      ['salt_lick', 'piece', 'pierre à lécher|natron', 'salt lick|mineral block'],
      ['vaccine', 'piece', 'vaccin', 'animal vaccine'],
      ['vitamin', 'piece', 'vitamines', 'vitamins'],
      ['antibiotic', 'piece', 'antibiotique|anticoccidien', 'antibiotic'],
      ['dewormer', 'piece', 'vermifuge|déparasitant', 'dewormer'],
      ['agricultural_lime', 'bag', 'chaux|dolomie', 'agricultural lime'],
      ['potting_soil', 'bag', 'terreau|terre noire', 'potting soil|top soil'],
    ],
  },
  {
    parentId: 'fertiliser',
    rows: [
      ['npk', 'bag', 'engrais NPK|NPK', 'NPK fertiliser'],
      ['urea', 'bag', 'urée', 'urea'],
      ['ammonium_sulphate', 'bag', 'sulfate d’ammonium|sulfate d’ammoniaque', 'ammonium sulphate'],
      ['potash', 'bag', 'potasse', 'potash'],
      ['foliar_fertiliser', 'litre', 'engrais foliaire', 'foliar fertiliser|foliar'],
      ['compost', 'bag', 'compost', 'compost'],
      ['manure', 'bag', 'fumier|fumure|bouse|lisier', 'manure|dung|droppings'],
    ],
  },
  { parentId: 'npk', rows: [['npk_20_10_10', 'bag', 'NPK 20-10-10', 'NPK 20-10-10', '20-10-10']] },
  {
    parentId: 'manure',
    rows: [['poultry_manure', 'bag', 'fiente|fiente de poule', 'poultry manure|chicken manure']],
  },
  {
    parentId: 'pesticide',
    rows: [
      ['herbicide', 'litre', 'herbicide|désherbant', 'herbicide|weed killer'],
      ['insecticide', 'litre', 'insecticide|cyperméthrine', 'insecticide|cypermethrin'],
      ['fungicide', 'piece', 'fongicide|mancozèbe', 'fungicide|mancozeb', 'Ridomil'],
      ['rodenticide', 'piece', 'raticide', 'rat poison'],
    ],
  },
  {
    parentId: 'herbicide',
    rows: [['glyphosate', 'litre', 'glyphosate', 'glyphosate', 'round up']],
  },
  {
    parentId: 'feed',
    rows: [
      ['poultry_feed', 'bag', 'provende pour volaille|provende pour poulet', 'poultry feed'],
      ['pig_feed', 'bag', 'provende pour porc', 'pig feed'],
      ['fish_feed', 'bag', 'aliment pour poisson', 'fish feed'],
      ['rabbit_feed', 'bag', 'aliment pour lapin', 'rabbit feed'],
    ],
  },
  {
    parentId: 'bran',
    rows: [
      ['wheat_bran', 'bag', 'son de blé', 'wheat bran'],
      ['rice_bran', 'bag', 'son de riz', 'rice bran'],
      ['maize_bran', 'bag', 'son de maïs', 'maize bran'],
    ],
  },
  {
    parentId: 'oilcake',
    rows: [
      ['cottonseed_cake', 'bag', 'tourteau de coton', 'cottonseed cake|cotton seed cake'],
      ['soybean_meal', 'bag', 'tourteau de soja', 'soybean meal|soya meal'],
      ['palm_kernel_cake', 'bag', 'tourteau de palmiste', 'palm kernel cake'],
      ['groundnut_cake', 'bag', 'tourteau d’arachide', 'groundnut cake'],
    ],
  },
  {
    parentId: 'seed',
    rows: [
      ['maize_seed', 'kg', 'semences de maïs', 'maize seed'],
      ['tomato_seed', 'piece', 'semences de tomate|graines de tomate', 'tomato seed'],
      ['potato_seed', 'bag', 'semences de pomme de terre', 'seed potato'],
      ['rice_seed', 'kg', 'semences de riz', 'rice seed'],
      ['onion_seed', 'kg', 'semences d’oignon|graines d’oignon', 'onion seed'],
    ],
  },
  {
    parentId: 'seedling',
    rows: [
      [
        'plantain_sucker',
        'piece',
        'rejet de plantain|rejet|plant de plantain|bananier|bananier plantain',
        'plantain sucker|banana sucker|sucker|banana seedling',
      ],
      ['pineapple_sucker', 'piece', 'rejet d’ananas|plant d’ananas', 'pineapple sucker'],
      ['cocoa_seedling', 'piece', 'plant de cacao|cacaoyer', 'cocoa seedling'],
      ['coffee_seedling', 'piece', 'plant de café|caféier', 'coffee seedling'],
      [
        'palm_seedling',
        'piece',
        'palmier à huile|palmier',
        'oil palm seedling|oil palm|palm seedling',
      ],
      ['cutting', 'bundle', 'boutures', 'cuttings'],
      ['rubber_seedling', 'piece', 'plant d’hévéa|hévéa', 'rubber seedling'],
      ['fruit_tree', 'piece', 'arbre fruitier|fruitier', 'fruit tree'],
    ],
  },
  {
    parentId: 'cutting',
    rows: [
      [
        'cassava_cutting',
        'bundle',
        'boutures de manioc|plant de manioc',
        'cassava cuttings|cassava stems',
      ],
    ],
  },
  {
    parentId: 'fruit_tree',
    rows: [
      ['avocado_tree', 'piece', 'avocatier', 'avocado seedling|avocado tree|pear tree'],
      ['mango_tree', 'piece', 'manguier', 'mango seedling|mango tree'],
      ['orange_tree', 'piece', 'oranger', 'orange seedling|orange tree'],
      ['lemon_tree', 'piece', 'citronnier', 'lemon seedling|lemon tree'],
      ['safou_tree', 'piece', 'safoutier|prunier', 'plum seedling|plum tree'],
      ['papaya_tree', 'piece', 'papayer', 'papaya seedling'],
      ['coconut_tree', 'piece', 'cocotier', 'coconut seedling|coconut tree'],
    ],
  },
];
