// The English and Spanish words that structure an itinerary, as regular expression alternatives.

/** In the order of `Date.getDay()`. */
export const WEEKDAY_NAMES = [
  'sunday|domingo',
  'monday|lunes',
  'tuesday|martes',
  'wednesday|mi[eé]rcoles',
  'thursday|jueves',
  'friday|viernes',
  'saturday|s[aá]bado',
];

/** "mar" (martes) is absent because it also abbreviates March. */
export const WEEKDAY_ABBREVIATIONS = [
  'sun|dom',
  'mon|lun',
  'tues?',
  'wed|mi[eé]',
  'thu(?:rs?)?|jue',
  'fri|vie',
  'sat|s[aá]b',
];

export const CARDINAL_NUMBERS = [
  'one|uno',
  'two|dos',
  'three|tres',
  'four|cuatro',
  'five|cinco',
  'six|seis',
  'seven|siete',
  'eight|ocho',
  'nine|nueve',
  'ten|diez',
];

export const ORDINAL_NUMBERS = [
  'first|1st|primer',
  'second|2nd|segundo',
  'third|3rd|tercer',
  'fourth|4th|cuarto',
  'fifth|5th|quinto',
  'sixth|6th|sexto',
  'seventh|7th|s[eé]ptimo',
  'eighth|8th|octavo',
  'ninth|9th|noveno',
  'tenth|10th|d[eé]cimo',
];

/** Words that start a day without numbering it: "On the last day". */
export const RELATIVE_DAY_WORDS = 'next|last|final|[uú]ltimo';

export const AFTER_NOON_LABELS =
  'afternoon|evening|night|lunch|dinner|supper|drinks|cocktails|nightcap|sunset|late|pm|' +
  'tarde|noche|comida|merienda|cena|copas|atardecer';

/** Parts of the day and meals, which precede a stop's name: "Lunch: Kumo Ramen". */
export const STOP_LABELS =
  `${AFTER_NOON_LABELS}|morning|midday|noon|breakfast|brunch|coffee|snack|dessert|optional|am|` +
  'mañana|mediod[ií]a|desayuno|almuerzo|aperitivo|postre|opcional';

/** Labels of a line that describes the previous stop: "Order: the spicy miso". */
export const DETAIL_LABELS =
  '(?:pro |insider )?tips?|notes?|why(?: go)?|(?:what to |must[- ])?(?:order|try)|cost|price|cuisine|time|when|' +
  'budget|hours|duration|vibe|reservations?|booking|getting there|transport|neighbou?rhood|' +
  'consejos?|notas?|por qu[eé]|qu[eé] pedir|pide|precio|coste|horario|duraci[oó]n|reservas?|' +
  'c[oó]mo llegar|barrio';

export const NAME_LABELS = 'place|restaurant|venue|name|spot|lugar|restaurante|sitio|nombre';
export const TIME_LABELS = 'time|when|hora';
export const ADDRESS_LABELS = 'address|location|where|direcci[oó]n|ubicaci[oó]n|d[oó]nde';

/** Words in the title of a section that is not part of any day. */
export const APPENDIX_WORDS =
  'tips?|notes?|budget|costs?|packing|getting around|good to know|where to stay|hotels|' +
  'accommodations?|flights|reservations|alternatives|extras|summary|sources|' +
  'consejos?|notas?|presupuesto|recomendaciones|alojamiento|d[oó]nde dormir|vuelos|reservas|' +
  'alternativas|resumen|fuentes';

export const APPENDIX_QUALIFIERS =
  'for|and|to|before|on|breakdown|estimate|para|y|de|[uú]tiles|pr[aá]ctic[oa]s|finales|estimado';

export const VISIT_VERBS =
  'visit|explore|see|browse|stroll|wander|stop by|visitar?|explorar?|recorrer?';

/** Words that a place's name follows in a sentence. */
export const PLACE_INTRODUCERS = `${VISIT_VERBS}|at|to|into|tour|through|around|along|en|a|al|por|hacia|hasta`;

/** Words that a dish's name follows in a sentence. */
export const DISH_INTRODUCERS =
  'order|get the|try the|known for|famous for|pide|prueba|famos[oa] por';

/** Lowercase words inside a proper name: "Mercado de San Miguel". */
export const NAME_PARTICLES =
  'of|the|by the|de|del|la|las|los|el|al|da|das|do|dos|di|della|du|des|le|no|&';

export const SEQUENCE_WORDS = 'then|followed by|luego|despu[eé]s(?! de)';

export const CLOSING_PHRASES =
  'enjoy (?:your|the trip)|have an? |let me know|if you|i can|hope |happy |' +
  'buen viaje|buen provecho|que (?:lo )?disfrut|disfruta (?:de )?(?:tu|el) viaje|si quieres|espero';

/** Matches one of `alternatives` as whole words. Unlike `\b`, it treats "é" as a letter. */
export function matchWords(alternatives: string): string {
  return `(?<![\\p{L}\\p{N}])(?:${alternatives})(?![\\p{L}\\p{N}])`;
}

/** Returns the index of the entry of `alternativesList` that matches `word`, or -1. */
export function findWordIndex(alternativesList: string[], word: string): number {
  return alternativesList.findIndex(alternatives =>
    new RegExp(`^(?:${alternatives})$`, 'iu').test(word),
  );
}
