// The English and Spanish words that structure an itinerary, as regular expression alternatives.

/** In the order of `Date.getDay()`. "mar" (martes) is absent because it also abbreviates March. */
export const WEEKDAYS = [
  'sunday|domingo|sun|dom',
  'monday|lunes|mon|lun',
  'tuesday|martes|tues?',
  'wednesday|mi[eé]rcoles|wed|mi[eé]',
  'thursday|jueves|thu(?:rs?)?|jue',
  'friday|viernes|fri|vie',
  'saturday|s[aá]bado|sat|s[aá]b',
];

/** "Day one" and "first day" are at index 0. */
export const SPELLED_DAYS = [
  ['one|uno', 'first|primer'],
  ['two|dos', 'second|segundo'],
  ['three|tres', 'third|tercer'],
  ['four|cuatro', 'fourth|cuarto'],
  ['five|cinco', 'fifth|quinto'],
  ['six|seis', 'sixth|sexto'],
  ['seven|siete', 'seventh|s[eé]ptimo'],
  ['eight|ocho', 'eighth|octavo'],
  ['nine|nueve', 'ninth|noveno'],
  ['ten|diez', 'tenth|d[eé]cimo'],
].map(([cardinal, ordinal]) => `(?:day|d[ií]a) (?:${cardinal})|(?:${ordinal}) (?:day|d[ií]a)`);

export const AFTER_NOON_LABELS =
  'afternoon|evening|night|lunch|dinner|supper|drinks|cocktails|nightcap|sunset|late|pm|' +
  'tarde|noche|comida|merienda|cena|copas|atardecer';

/** Parts of the day and meals, which precede a stop's name: "Lunch: Kumo Ramen". */
export const STOP_LABELS =
  `${AFTER_NOON_LABELS}|morning|midday|breakfast|brunch|coffee|snack|dessert|optional|am|` +
  'mañana|mediod[ií]a|desayuno|almuerzo|aperitivo|postre|opcional';

/** Labels of a line that describes the previous stop: "Order: the spicy miso". */
export const DETAIL_LABELS =
  '(?:(?:pro|insider|local|travel|a few) )?(?:tips?|notes?)|(?:what to |must[- ])?(?:order|try)|' +
  '(?:(?:daily|estimated|total) )*(?:cost|budget|total)|why(?: go)?|price|cuisine|time|when|' +
  'hours|duration|vibe|theme|focus|reservations?|booking|getting there|transport|neighbou?rhood|' +
  'consejos?|notas?|por qu[eé]|qu[eé] pedir|pide|precio|coste|horario|duraci[oó]n|reservas?|' +
  'c[oó]mo llegar|barrio|tema';

export const NAME_LABELS = 'place|restaurant|venue|name|spot|lugar|restaurante|sitio|nombre';
export const FLIGHT_LABELS = 'outbound|inbound|return(?! to)|(?:vuelo de )?(?:ida|vuelta)(?! a)';
export const HOTEL_LABELS = 'hotel|stay|staying at|accommodation|alojamiento';
export const BOOKING_FIELD_LABELS =
  'check[- ]?(?:in|out)|dates|depart(?:s|ure)?|arriv(?:es?|al)|fechas|entrada|salida|llegada';

/** Words in the title of a section that is not part of any day. */
export const APPENDIX_WORDS =
  'tips?|notes?|budget|costs?|packing|getting around|good to know|where to stay|hotels|' +
  'accommodations?|flight(?:s| details)|reservations|alternatives|extras|summary|sources|' +
  'logistics|reminders|related|' +
  'consejos?|notas?|presupuesto|recomendaciones|alojamiento|d[oó]nde dormir|vuelos|reservas|' +
  'alternativas|resumen|fuentes';

export const APPENDIX_QUALIFIERS =
  'for|and|to|before|on|breakdown|estimate|para|y|de|[uú]tiles|pr[aá]ctic[oa]s|finales|estimado|aproximado';

/** The lookaheads exclude names such as "Tour Eiffel" and "Cross Bones". */
export const VISIT_VERBS =
  'visit|explore|see|browse|stroll|wander|walk|tour(?= \\S+ \\w)|hike|climb|cross(?= the)|discover|stop by|' +
  'visitar?|explorar?|recorrer?|descubre';

/** Words that a place's name follows. The Spanish "a" needs context to differ from the article. */
export const PLACE_INTRODUCERS =
  `${VISIT_VERBS}|at|to|into|through|around|along|down|en|al|por|hacia|hasta|a(?= l[ao]s? )|` +
  '(?:visita|excursi[oó]n|viaje|tren|ve|ir|sub(?:e|ir|ida)|dir[ií]gete|ac[eé]rcate) a';

/** Words that precede a place's name, but also a district or a weekday: "in Roma", "on Mondays". */
export const WEAK_PLACE_INTRODUCERS = 'in|on|across|from|of the';

/** Words that the name of a dish or a purchase follows. */
export const ITEM_INTRODUCERS =
  'order|(?:get|try|buy) (?:the|an?)|known for|famous for|pide|prueba|famos[oa] por';

/** Lowercase words inside a proper name: "Mercado de San Miguel". */
export const NAME_PARTICLES =
  'of|the|by the|de|del|la|las|los|el|al|da|das|do|dos|di|dei|degli|dell[ae]|du|des|le|no|&';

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
