import type { ArtName } from './artCatalog';

/** The first match wins, so dishes precede the cuisines that contain them. */
const ART_BY_KEYWORD: [RegExp, ArtName][] = [
  [/ramen|noodle|udon|soba|\bpho\b/, 'ramen'],
  [/sushi|omakase|\bpoke\b/, 'sushi'],
  [/taco|taquer|birria|burrito|mexican/, 'taco'],
  [/pizz/, 'pizza'],
  [/burger/, 'burger'],
  [/dumpling|gyoza|dim.sum|\bbao\b/, 'dumpling'],
  [/croissant|bakery|boulanger|pastry|bagel/, 'croissant'],
  [/brunch|breakfast|pancake|waffle/, 'pancakes'],
  [/ice.cream|gelat/, 'iceCream'],
  [/cake|dessert|donut|patisserie/, 'cake'],
  [/bubble.tea|\bboba\b/, 'bubbleTea'],
  [/yakitori|izakaya|skewer/, 'skewer'],
  [/steak|barbecue|\bbbq\b|grill/, 'steak'],
  [/chicken|\bwings\b/, 'chicken'],
  [/seafood|fish|oyster|tempura/, 'shrimp'],
  [/sandwich|\bdeli\b/, 'sandwich'],
  [/salad|vegan|vegetarian/, 'salad'],
  [/curry|indian|\bthai\b/, 'curry'],
  [/pasta|italian|trattoria/, 'pasta'],
  [/kebab|falafel|greek|turkish|lebanese|middle.eastern|mediterranean/, 'flatbread'],
  [/coffee|caf[eé]|kissa|\btea\b/, 'coffee'],
  [/beer|brew|\bpub\b/, 'beer'],
  [/wine|cocktail|french|bistro|\bbar\b/, 'wine'],
  [/korean|hot.?pot|soup/, 'stew'],
  [/vietnamese/, 'ramen'],
  [/chinese|taiwanese/, 'dumpling'],
  [/japanese|asian/, 'bento'],
  [/american|diner|fast.food/, 'burger'],
];

/** Selects art by the first of `descriptions` (a cuisine, a name, a caption) that names a food. */
export function selectFoodArt(...descriptions: (string | null | undefined)[]): ArtName {
  for (const description of descriptions) {
    const text = description?.toLowerCase() ?? '';
    const match = ART_BY_KEYWORD.find(([pattern]) => pattern.test(text));
    if (match) return match[1];
  }
  return 'paella';
}
