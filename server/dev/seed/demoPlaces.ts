// Each slug names the sample venue whose externalRef is `sample:<slug>`.
import type { NewList } from '../../src/lists/schemas.js';

function splitSlugs(text: string): string[] {
  return text.trim().split(/\s+/);
}

const PORTLAND_SLUGS = splitSlugs(`
  kumo-ramen taqueria-tres-nopales maison-pluie luigis dumpling-comet kumo-sushi cellar-finch
  orange-canoe smash-alley-burgers baan-mali foghorn-oyster-bar trattoria-nebbia brisket-foundry
  silver-otter-coffee cloudberry-creamery seoul-ember zaytoun-table chez-odile biscuit-wagon
  hazelnut-hearth mariscos-la-gaviota waffle-lighthouse tin-raven-roasters juniper-moth
  moss-and-marrow marigold-tiffin pho-song-xanh purple-barn-pizza pie-almanac
  rye-rabbit-deli gelato-stellina ninth-bridge-brewing
  drizzle-donuts arepa-luna midnight-turnip
`);

const TOKYO_SLUGS = splitSlugs(`
  sushi-asanagi gyoza-mikazuki ramen-kogarashi kissa-aoi menya-tsubame tempura-minamo
  tonkatsu-kurogane izakaya-hotarubi curry-kohaku sushi-shiosai soba-kazahana udon-shirakumo
  wagashi-usagiza kakigori-tsurara bar-tsukishiro coffee-amayadori paper-crane-pancakes
  sando-atelier takoyaki-hachimaru yakitori-kemuriya neon-tanuki-burger pizzeria-gabbiano
  onigiri-komorebi
`);

/** Newest first. */
export const DEMO_PLACE_SLUGS = [...PORTLAND_SLUGS, ...TOKYO_SLUGS];

/** Food carts that the index lacks, pinned by hand. */
export const UNINDEXED_PLACES = [
  { name: 'Bao Bicycle', cuisine: 'dumplings', lat: 45.5292, lon: -122.6585, visitState: 'want' },
  {
    name: 'Blue Tarp Tamales',
    cuisine: 'mexican',
    lat: 45.5075,
    lon: -122.6655,
    visitState: 'want',
  },
  {
    name: 'Dockside Skewers',
    cuisine: 'yakitori',
    lat: 45.5272,
    lon: -122.6692,
    visitState: 'want',
  },
  {
    name: 'Half Moon Crêpes',
    cuisine: 'dessert',
    lat: 45.5068,
    lon: -122.6552,
    visitState: 'visited',
  },
  { name: 'Khao Soi Window', cuisine: 'thai', lat: 45.5238, lon: -122.6505, visitState: 'visited' },
  {
    name: 'Second Shift Pizza',
    cuisine: 'pizza',
    lat: 45.5098,
    lon: -122.6752,
    visitState: 'want',
  },
] as const;

export const VISITED_SLUGS = splitSlugs(`
  luigis maison-pluie cellar-finch smash-alley-burgers baan-mali trattoria-nebbia
  silver-otter-coffee seoul-ember biscuit-wagon tin-raven-roasters pho-song-xanh pie-almanac
  rye-rabbit-deli gelato-stellina ninth-bridge-brewing drizzle-donuts
  ramen-kogarashi curry-kohaku coffee-amayadori
`);

export const NOTES_BY_SLUG: Record<string, string> = {
  'kumo-ramen': 'Get the spicy miso. Go before 6.',
  luigis: 'The corner booth. Ask for hot honey on the side.',
  'maison-pluie': 'Croissants sell out by 10 on weekends.',
  'chez-odile': 'Book two weeks ahead for the anniversary.',
  'kissa-aoi': 'Thick toast and a siphon coffee. Cash only.',
};

/** The captions of videos saved long ago, which the Map's search finds. */
export const CAPTIONS_BY_SLUG: Record<string, string> = {
  'taqueria-tres-nopales': 'the birria here comes with extra consommé #portland',
  'brisket-foundry': 'burnt ends worth the 40 minute line',
  'menya-tsubame': 'yuzu shio ramen at a nine-seat counter in Shinjuku',
};

export const DEMO_LISTS: (Omit<NewList, 'id'> & { isShared?: boolean; slugs: string[] })[] = [
  {
    name: 'Date night',
    kind: 'date_night',
    isShared: true,
    slugs: splitSlugs(`
      cellar-finch kumo-sushi luigis kumo-ramen chez-odile trattoria-nebbia foghorn-oyster-bar
      moss-and-marrow midnight-turnip
    `),
  },
  { name: 'Portland', kind: 'city', slugs: PORTLAND_SLUGS.slice(0, 17) },
  {
    name: 'Weekend brunch',
    kind: 'weekend',
    slugs: splitSlugs(`
      orange-canoe hazelnut-hearth mariscos-la-gaviota biscuit-wagon waffle-lighthouse
      tin-raven-roasters
    `),
  },
  { name: 'Tokyo', kind: 'trip', slugs: TOKYO_SLUGS },
];
