// The vocabulary of food posts, which the frequency list of spoken English makes look rare.
import { sumBy } from 'es-toolkit';
import { CITY_ABBREVIATIONS } from '../venues/cityAbbreviations.js';
import { createWordSet, getWordRarity, isGenericWord } from '../venues/vocabulary.js';

const TOPIC_WORD_RARITY = 1.5;

export const AREA_ABBREVIATIONS = createWordSet(Object.values(CITY_ABBREVIATIONS).join(' '));

/** What a restaurant adds to its name to get a free handle. */
export const HANDLE_AFFIXES = createWordSet(`
  eat eats at dine drink visit try get go love hello we are its this is my official original real
  group hospitality hq us usa uk ca canada au jp japan kr korea fr s
`);

const TOPIC_WORDS = createWordSet(`
  foodie foodies eats bites recs review reviews blog blogger vlog guide critic porn gram insta
  instagram tiktok youtube facebook google yelp michelin reel reels fyp viral trending mukbang asmr
  hidden gem gems vibe vibes spot spots lover lovers finds yummy yum tasty delish delicious craving
  cravings gourmet authentic homemade signature fusion rooftop speakeasy brunch menu chef chefs
  tasting feast snack snacks appetizer appetizers combo platter flavor flavors flavour flavours
  crispy crunchy creamy cheesy juicy spicy savory savoury grilled roasted smoked steamed braised
  truffle garlic ginger chili chilli pepper basil sesame saffron cinnamon vanilla caramel pistachio
  almond coconut mango lemon lime yuzu peach strawberry banana avocado tomato onion mushroom potato
  corn olive butter cheese mozzarella burrata bacon lamb duck brisket pastrami ribeye ribs salmon
  tuna shrimp prawn scallop octopus calamari caviar uni toro sashimi nigiri maki miso karaage
  teriyaki takoyaki okonomiyaki onigiri bento sando mochi sake soju kimchi bulgogi bibimbap kimbap
  wonton congee mala satay laksa biryani masala tandoori naan dosa momo momos chai hummus
  quesadilla empanada empanadas churros ceviche paella margherita carbonara lasagna gnocchi risotto
  spaghetti focaccia panini tiramisu cannoli crepe crepes brioche baguette sourdough toast frites
  tartare cappuccino smoothie martini margarita spritz skewer skewers hotdog dimsum
`);

export function isTopicWord(word: string): boolean {
  return TOPIC_WORDS.has(word) || isGenericWord(word);
}

/** How unlikely `words` are to occur in a food post by chance, in orders of magnitude. */
export function getNameRarity(words: string[]): number {
  return sumBy(words, word =>
    TOPIC_WORDS.has(word) || AREA_ABBREVIATIONS.has(word) ? TOPIC_WORD_RARITY : getWordRarity(word),
  );
}
