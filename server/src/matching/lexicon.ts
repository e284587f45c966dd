// The vocabulary of food posts, which the frequency list of spoken English makes look rare.
import { sumBy } from 'es-toolkit';
import { CITY_ABBREVIATIONS } from '../venues/cityAbbreviations.js';
import {
  createWordSet,
  FOOD_WORDS,
  getWordCount,
  getWordRarity,
  isGenericWord,
  VENUE_TYPE_WORDS,
} from '../venues/vocabulary.js';

const TOPIC_WORD_RARITY = 1.5;
const MIN_FUNCTION_WORD_COUNT = 8000;

export const AREA_ABBREVIATIONS = createWordSet(Object.values(CITY_ABBREVIATIONS).join(' '));

/** The gazetteer keys of the neighborhoods that posts abbreviate. */
export const DISTRICT_KEYS_BY_ABBREVIATION = new Map([
  ['bedstuy', 'stuyvesantheights'],
  ['fidi', 'financialdistrict'],
  ['ktown', 'koreatown'],
  ['les', 'lowereastside'],
  ['lic', 'longislandcity'],
  ['ues', 'uppereastside'],
  ['uws', 'upperwestside'],
  ['wburg', 'williamsburg'],
]);

/** What a restaurant adds to its name to get a free handle. */
export const HANDLE_AFFIXES = createWordSet(`
  eat eats eatat at in dine dineat drink visit try get go love hello weare we are its this is my official original real
  group hospitality hq us usa uk ca canada au jp japan kr korea fr s
`);

/** Lower-case words inside a capitalized name, as in "House of Noodles". */
export const CONNECTING_WORDS = createWordSet(
  'and n of the on by de du des la le di da del e y et no to',
);

export const NEUTRAL_TYPE_WORDS = createWordSet('restaurant restaurants restaurante ristorante');

/** Words that a restaurant's permit and its public name use interchangeably. */
const SYNONYM_SETS = [
  'pizza pizzeria',
  'taco tacos taqueria',
  'cafe caffe coffee coffeehouse espresso',
  'bakery bakehouse bakeshop boulangerie patisserie',
  'bbq barbecue barbeque',
  'gelato gelateria',
  'kebab kebap kabob',
].map(createWordSet);

const SIGHT_WORDS = createWordSet(`
  museum gallery temple shrine church cathedral castle palace tower bridge park gardens beach lake
  mount mt market markets
`);

/** Words in the names of sights, streets and buildings. */
export const LANDMARK_WORDS = new Set([
  ...SIGHT_WORDS,
  ...createWordSet(`
    hotel resort mall centre center plaza building station airport university island district road
    street avenue boulevard
  `),
]);

const ACTIVITY_WORDS = createWordSet(`
  travel sightseeing attraction attractions tickets ticket exhibition exhibit art architecture hike
  hiking concert shopping festival fair arcade
`);

const SOCIAL_MEDIA_WORDS = createWordSet(`
  recs review reviews blog blogger vlog guide critic porn gram insta
  instagram tiktok youtube facebook google yelp reel reels fyp viral trending asmr user
  hidden gem gems vibe vibes spot spots lover lovers finds authentic signature rooftop
  fest festival hotel mall omg lol ngl tbh pov psa fyi iykyk icymi ayce fav fave
  monday tuesday wednesday thursday friday saturday sunday january february march april june july
  august september october november december christmas thanksgiving halloween valentines easter
`);

const MENU_WORDS = createWordSet(`
  foodie foodies eats bites
  yummy yum tasty delish delicious craving cravings gourmet homemade fusion speakeasy michelin
  mukbang menu chef chefs meal dish dishes drinks tasting feast snack snacks appetizer appetizers
  combo platter flavor flavors flavour flavours
  crispy crunchy creamy cheesy juicy spicy savory savoury grilled roasted smoked steamed braised
  truffle garlic ginger chili chilli pepper basil sesame saffron cinnamon vanilla caramel pistachio
  almond coconut mango lemon lime yuzu peach strawberry banana avocado tomato onion mushroom potato
  corn olive butter cheese mozzarella burrata bacon lamb duck brisket pastrami ribeye ribs salmon
  tuna shrimp prawn scallop octopus calamari caviar uni toro sashimi nigiri maki miso karaage
  teriyaki takoyaki okonomiyaki onigiri bento sando mochi sake soju kimchi bulgogi bibimbap kimbap
  wonton congee mala satay laksa biryani masala tandoori naan dosa momo momos chai hummus
  quesadilla empanada empanadas churros ceviche paella margherita carbonara lasagna gnocchi risotto
  spaghetti focaccia panini tiramisu cannoli crepe crepes brioche baguette sourdough toast frites
  tartare cappuccino smoothie martini margarita spritz skewer skewers 
  african hawaiian latin hookah cacio bolognese arancini ravioli
  食べ 放題 定食 海鮮 ステーキ ハンバーグ オムライス スイーツ パン ケーキ 抹茶 たこ焼き お好み焼き 디저트 돈까스 파스타
`);

const GENERAL_BUSINESS_WORDS = createWordSet('shop store house market express lounge truck 店 屋');
const TOPIC_WORDS = new Set([...SOCIAL_MEDIA_WORDS, ...MENU_WORDS]);

export function areSynonyms(first: string, second: string): boolean {
  return SYNONYM_SETS.some(synonyms => synonyms.has(first) && synonyms.has(second));
}

export function isSightseeingWord(word: string): boolean {
  return ACTIVITY_WORDS.has(word) || SIGHT_WORDS.has(word);
}

export function isFoodWord(word: string): boolean {
  const isEatery = VENUE_TYPE_WORDS.has(word) && !GENERAL_BUSINESS_WORDS.has(word);
  return (
    isEatery || MENU_WORDS.has(word) || FOOD_WORDS.has(word) || /^(?:eat|ate|eating)$/.test(word)
  );
}

/** Whether `word` is so frequent that a capital letter marks a sentence, not a name. */
export function isFunctionWord(word: string): boolean {
  return getWordCount(word) >= MIN_FUNCTION_WORD_COUNT;
}

/** Korean permits end a branch's name with its district and 점: "하늘국수 강남점". */
export function isKoreanBranchLabel(word: string): boolean {
  return /[가-힣]{2}점$/.test(word);
}

export function isTopicWord(word: string): boolean {
  return TOPIC_WORDS.has(word) || isGenericWord(word);
}

/** How unlikely `words` are to occur in a food post by chance, in orders of magnitude. */
export function getNameRarity(words: string[]): number {
  return sumBy(words, word =>
    TOPIC_WORDS.has(word) || AREA_ABBREVIATIONS.has(word) ? TOPIC_WORD_RARITY : getWordRarity(word),
  );
}
