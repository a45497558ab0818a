import type { ProductGroup } from './productRow';

/** Model-labelled. */
export const BIOENERGY: readonly ProductGroup[] = [
  {
    rows: [
      ['charcoal', 'bag', 'charbon|charbon de bois', 'charcoal|wood charcoal|coal'],
      [
        'firewood',
        'wood_bundle',
        'bois de chauffe|bois de chauffage|bois de feu|bois',
        'firewood|fire wood|wood',
      ],
      ['briquette', 'bag', 'briquettes|charbon écologique', 'briquettes'],
      ['wood_pellet', 'bag', 'granulés de bois', 'wood pellets'],
      ['sawdust', 'bag', 'sciure|sciure de bois', 'sawdust|saw dust'],
      ['wood_shavings', 'bag', 'copeaux|copeaux de bois', 'wood shavings|shavings|wood chips'],
      ['palm_kernel_shell', 'tonne', 'coques de palmiste', 'palm kernel shells'],
      ['coconut_shell', 'bag', 'coques de coco|coques de noix de coco', 'coconut shells'],
      ['groundnut_shell', 'bag', 'coques d’arachide', 'groundnut shells'],
      ['rice_husk', 'bag', 'balle de riz', 'rice husk'],
      ['coffee_husk', 'bag', 'parche de café', 'coffee husk'],
      ['maize_cob', 'bag', 'rafles de maïs|rafles', 'maize cobs|corn cobs'],
      ['bagasse', 'tonne', 'bagasse', 'bagasse'],
      ['biochar', 'bag', 'biochar', 'biochar'],
      ['biogas', 'piece', 'biogaz', 'biogas'],
      ['biodiesel', 'litre', 'biodiesel|biocarburant', 'biodiesel|biofuel'],
      ['ethanol', 'litre', 'bioéthanol|éthanol', 'bioethanol'],
      ['jatropha', 'kg', 'jatropha', 'jatropha'],
      [
        'stove',
        'piece',
        'foyer amélioré|foyer|réchaud',
        'improved stove|cookstove|stove|charcoal stove|wood stove',
      ],
      ['solar_panel', 'piece', 'panneau solaire|plaque solaire', 'solar panel'],
    ],
  },
  {
    parentId: 'biogas',
    rows: [['digester', 'piece', 'biodigesteur|digesteur', 'biogas digester|biodigester|digester']],
  },
];
