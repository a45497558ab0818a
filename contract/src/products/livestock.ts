import type { ProductGroup } from './productRow';

/** Model-labelled. */
export const LIVESTOCK: readonly ProductGroup[] = [
  {
    parentId: 'poultry',
    rows: [
      ['chicken', 'head', 'poulet|poule', 'chicken|hen', 'fowl'],
      ['guinea_fowl', 'head', 'pintade|pintadeau', 'guinea fowl'],
      ['duck', 'head', 'canard|caneton', 'duck|duckling', 'duck fowl'],
      ['turkey', 'head', 'dinde|dindon', 'turkey'],
      ['quail', 'head', 'caille', 'quail'],
      ['goose', 'head', 'oie', 'goose|geese'],
      ['pigeon', 'head', 'pigeon', 'pigeon'],
    ],
  },
  {
    parentId: 'chicken',
    rows: [
      ['broiler', 'head', 'poulet de chair', 'broiler|table bird', 'agric fowl|poulet de chaire'],
      ['layer', 'head', 'pondeuse|poulette|ponte', 'layer hen|layer|pullet'],
      [
        'village_chicken',
        'head',
        'poulet de village|poule de village|poulet villageois|poulet local|poulet bicyclette',
        'village chicken|local chicken|free-range chicken',
        'country fowl|contri fowl',
      ],
      ['rooster', 'head', 'coq|coquelet', 'rooster|cock|cockerel'],
    ],
  },
  {
    parentId: 'poultry',
    isDerived: true,
    rows: [['chick', 'head', 'poussin|poussin d’un jour', 'chick|day-old chick']],
  },
  {
    parentId: 'livestock',
    rows: [
      ['cattle', 'head', 'bœuf|bovin|vache|zébu', 'cattle|cow|ox|oxen'],
      ['goat', 'head', 'chèvre|bouc|cabri|chevreau|caprin', 'goat'],
      ['sheep', 'head', 'mouton|bélier|brebis|agneau|ovin', 'sheep|ram|ewe|lamb'],
      ['pig', 'head', 'porc|cochon|porcin', 'pig|swine|hog'],
      ['rabbit', 'head', 'lapin|lapine|lapereau', 'rabbit'],
      ['guinea_pig', 'head', 'cobaye|cochon d’Inde', 'guinea pig'],
      ['cane_rat', 'head', 'aulacode', 'cane rat|grass cutter', 'hérisson|cutting grass'],
      ['donkey', 'head', 'âne', 'donkey'],
      ['horse', 'head', 'cheval|jument', 'horse'],
    ],
  },
  {
    parentId: 'cattle',
    rows: [
      ['bull', 'head', 'taureau|taurillon', 'bull'],
      ['heifer', 'head', 'génisse', 'heifer'],
      ['gudali', 'head', 'goudali', 'Gudali'],
      ['calf', 'head', 'veau', 'calf'],
      ['dairy_cow', 'head', 'vache laitière', 'dairy cow'],
    ],
  },
  {
    parentId: 'pig',
    rows: [
      ['piglet', 'head', 'porcelet', 'piglet|weaner'],
      ['sow', 'head', 'truie|cochette', 'sow|gilt'],
      ['boar', 'head', 'verrat', 'boar'],
    ],
  },
  {
    rows: [
      ['fish', 'kg', 'poisson', 'fish'],
      ['shrimp', 'kg', 'crevette|gambas|écrevisse', 'shrimp|prawn|crayfish', 'njanga|mandjanga'],
      ['crab', 'kg', 'crabe', 'crab'],
      ['snail', 'bucket', 'escargot', 'snail', 'congo meat|nyamangoro'],
      ['bee', 'piece', 'abeilles|essaim', 'bees|bee colony'],
      ['poultry', 'head', 'volaille', 'poultry'],
      ['livestock', 'head', 'bétail', 'livestock'],
    ],
  },
  {
    parentId: 'fish',
    rows: [
      ['catfish', 'kg', 'silure|poisson-chat|clarias', 'catfish|cat fish|mud fish'],
      ['tilapia', 'kg', 'tilapia', 'tilapia'],
      ['carp', 'kg', 'carpe', 'carp'],
      ['mackerel', 'carton', 'maquereau', 'mackerel'],
      ['croaker', 'kg', 'bar|bossu', 'croaker'],
      ['nile_perch', 'kg', 'capitaine', 'Nile perch'],
      ['sole', 'kg', 'sole', 'sole'],
      ['sea_catfish', 'kg', 'mâchoiron', 'sea catfish'],
      ['bonga', 'heap', 'ethmalose', 'bonga', 'bifaga|mbounga|bounga'],
      ['kanga', 'kg', 'kanga|hétérotis', 'African bonytongue'],
      ['sardine', 'kg', 'sardine|sardinelle', 'sardine'],
      ['stockfish', 'kg', 'morue', 'stockfish|stock fish'],
    ],
  },
  {
    parentId: 'fish',
    isDerived: true,
    rows: [['fingerling', 'piece', 'alevin', 'fingerling']],
  },
  {
    isDerived: true,
    rows: [
      ['egg', 'tray', 'œuf|œuf de table|œuf de poule', 'egg|table egg'],
      ['milk', 'litre', 'lait', 'milk'],
      ['yoghurt', 'litre', 'yaourt|lait caillé', 'yoghurt|yogurt', 'kossam|pendidam'],
      ['cheese', 'kg', 'fromage', 'cheese'],
      ['butter', 'kg', 'beurre', 'butter'],
      ['meat', 'kg', 'viande', 'meat'],
      ['hide', 'piece', 'cuir|peau de bœuf', 'hide|cow skin', 'canda'],
    ],
  },
  {
    parentId: 'egg',
    isDerived: true,
    rows: [
      ['hatching_egg', 'tray', 'œuf à couver|œuf fécondé', 'hatching egg|fertile egg'],
      ['quail_egg', 'tray', 'œuf de caille', 'quail egg'],
    ],
  },
  {
    parentId: 'meat',
    isDerived: true,
    rows: [
      ['beef', 'kg', 'viande de bœuf', 'beef'],
      ['pork', 'kg', 'viande de porc', 'pork'],
      ['kilishi', 'kg', 'kilichi', 'kilishi'],
    ],
  },
];
