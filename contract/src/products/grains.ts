import type { ProductGroup } from './productRow';

/** Model-labelled. */
export const GRAINS: readonly ProductGroup[] = [
  {
    parentId: 'cereal',
    rows: [
      ['maize', 'bag', 'maïs', 'maize|corn'],
      ['rice', 'bag', 'riz', 'rice'],
      ['millet', 'bag', 'mil|petit mil', 'millet|pearl millet'],
      ['wheat', 'bag', 'blé', 'wheat'],
      ['fonio', 'kg', 'fonio', 'fonio'],
    ],
  },
  // Traders in the north call sorghum "mil" as well.
  {
    parentId: 'millet',
    rows: [['sorghum', 'bag', 'sorgho', 'sorghum|guinea corn', 'muskuwaari|mouskouari']],
  },
  {
    parentId: 'sorghum',
    rows: [['red_sorghum', 'bag', 'sorgho rouge', 'red sorghum', 'mil rouge|djigari']],
  },
  { parentId: 'maize', rows: [['popcorn', 'kg', 'maïs pop-corn', 'popcorn']] },
  { parentId: 'rice', rows: [['paddy', 'bag', 'riz paddy', 'paddy rice|paddy']] },
  {
    parentId: 'bean',
    rows: [['cowpea', 'bag', 'niébé|cornille', 'cowpea|black-eyed peas', 'koki']],
  },
  {
    rows: [
      ['groundnut', 'bag', 'arachide|cacahuète', 'groundnut|ground nut|peanut', 'granut'],
      ['bean', 'bag', 'haricot', 'beans|kidney beans'],
      ['soybean', 'bag', 'soja|graines de soja', 'soya beans|soya|soy|soy beans'],
      ['bambara_nut', 'bag', 'voandzou|pois de terre', 'Bambara groundnut|Bambara nut'],
      ['sesame', 'bag', 'sésame|graines de sésame', 'sesame|sesame seeds|benniseed'],
      ['tiger_nut', 'kg', 'souchet', 'tiger nut'],
      ['cereal', 'bag', 'céréales', 'cereals'],
    ],
  },
  {
    parentId: 'cassava',
    rows: [['cassava_chips', 'bag', 'cossettes de manioc|cossettes', 'cassava chips']],
  },
  {
    isDerived: true,
    rows: [
      ['garri', 'basin', 'tapioca', 'garri', 'gari'],
      ['water_fufu', 'bag', 'pâte de manioc', 'water fufu', 'wata fufu'],
      ['flour', 'bag', 'farine|couscous|semoule', 'flour', 'fufu|foufou'],
      ['starch', 'kg', 'amidon', 'starch'],
    ],
  },
  {
    parentId: 'flour',
    isDerived: true,
    rows: [
      ['maize_flour', 'bag', 'farine de maïs', 'corn flour'],
      ['cassava_flour', 'bag', 'farine de manioc', 'cassava flour', 'kumkum'],
      ['wheat_flour', 'bag', 'farine de blé', 'wheat flour'],
      ['plantain_flour', 'kg', 'farine de plantain', 'plantain flour'],
    ],
  },
];
