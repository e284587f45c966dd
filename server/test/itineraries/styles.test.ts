import { beforeAll, describe, expect, it, vi } from 'vitest';
import { parseItinerary } from '../../src/itineraries/parseItinerary.js';
import { parseOutline, readAnswer, TODAY } from './outline.js';

const ANSWERS = [
  {
    name: 'headings-and-bullets',
    startDate: '2027-04-03',
    days: [
      [
        '09:00 Kissa Aoi',
        '11:00 Senso-ji Temple',
        '13:00 Sushi Hayate',
        '19:00 Yakitori Tomoshibi',
      ],
      ['08:30 Fuglen Tokyo', 'Free time for shopping', '18:30 Kumo Ramen'],
    ],
  },
  {
    name: 'parts-of-day',
    startDate: null,
    days: [
      ['Maison Pluie', "Powell's City of Books", 'Kumo Ramen', "Luigi's", 'Salt & Straw'],
      ['Laurelhurst Park', 'Hawthorne Boulevard', 'Tacos El Faro'],
      ['La Milpa Verde'],
    ],
  },
  {
    name: 'table',
    startDate: '2027-05-14',
    days: [
      ['09:30 Manteigaria', '13:00 Cervejaria Ramiro', '20:00 Taberna da Rua das Flores'],
      ['10:00 Time Out Market', '19:30 O Velho Eurico'],
    ],
  },
  {
    name: 'meal-columns',
    startDate: null,
    days: [
      ['Panadería Rosetta', 'Contramar', 'Taquería Orinoco'],
      ['El Cardenal', 'Los Cocuyos', 'Churrería El Moro'],
    ],
  },
  {
    name: 'spanish',
    startDate: '2027-04-02',
    days: [
      [
        '09:30 Chocolatería San Ginés',
        '14:00 Casa Dani',
        'Parque del Retiro',
        '21:30 Sala de Despiece',
      ],
      ['10:00 Mercado de San Miguel', '14:30 Casa Lucio'],
    ],
  },
  {
    name: 'plain-weekdays',
    startDate: null,
    days: [
      [
        '09:00 Kasama',
        "12:30 Portillo's",
        '15:00 Art Institute of Chicago',
        "19:30 Pequod's Pizza",
      ],
      ['Breakfast Club', 'Logan Square', '18:00 Au Cheval'],
    ],
  },
  {
    name: 'prose',
    startDate: '2027-03-12',
    days: [
      ['08:00 Café du Monde', 'St. Louis Cathedral', 'Cochon Butcher', 'Bacchanal'],
      ["11:30 Commander's Palace", 'Pêche'],
    ],
  },
  {
    name: 'heading-per-stop',
    startDate: '2027-10-08',
    days: [['Onion Anguk', 'Gwangjang Market', '19:00 Geumdwaeji Sikdang'], ['명동교자']],
  },
  {
    name: 'one-line-per-day',
    startDate: '2027-06-04',
    days: [
      ['Roscioli', 'Pantheon', 'Da Enzo al 29'],
      ['Pizzarium', 'Vatican Museums', 'Trapizzino'],
      ['Mercato di Testaccio', 'Giolitti'],
    ],
  },
  {
    name: 'numbered-with-bookings',
    startDate: '2027-04-06',
    days: [
      ['10:30 Tsukiji Outer Market', '13:00 Tonkatsu Maisen', 'Bar Benfiddich'],
      ['Meiji Shrine', 'Afuri Harajuku'],
    ],
  },
  {
    name: 'fenced-json',
    startDate: '2027-04-16',
    days: [
      ['09:00 Maison Pluie', "11:00 Powell's City of Books", "19:00 Luigi's"],
      ['12:30 Tacos El Faro'],
    ],
  },
  {
    name: 'loose-json',
    startDate: null,
    days: [
      ['08:30 Boulenc', 'Levadura de Olla'],
      ['Mercado 20 de Noviembre', 'Criollo'],
    ],
  },
  {
    name: 'emoji-chat',
    startDate: '2027-11-18',
    days: [
      ['08:00 Panadería Rosetta', '13:30 Contramar', '21:00 El Vilsito'],
      [
        'Museo Frida Kahlo',
        'Mercado de Coyoacán',
        '19:30 Pujol',
        'Handshake Speakeasy',
        'Licorería Limantour',
      ],
    ],
  },
  {
    name: 'overview-then-details',
    startDate: null,
    days: [
      ['08:00 Nishiki Market', '% Arabica', 'Gion Karyo'],
      ['Fushimi Inari', 'Omen', 'Yamamoto Menzou'],
      ['551 Horai', 'Mizuno'],
    ],
  },
  {
    name: 'day-columns',
    startDate: '2027-05-08',
    days: [
      ['Granja M. Viader', 'La Cova Fumada', 'Bar Cañete'],
      ['Federal Café', 'Can Solé'],
    ],
  },
  {
    name: 'spanish-prose',
    startDate: null,
    days: [
      ['Bar El Comercio', 'Real Alcázar', '14:30 Bodeguita Romero', 'Eslava', 'La Terraza'],
      ['Mercado de Triana', 'Las Golondrinas', '21:00 Cañabota'],
      ['Virgin Coffee'],
    ],
  },
  {
    name: 'nested-list',
    startDate: '2027-07-05',
    days: [
      ['14:20 BKK', 'Sky Bar', 'Jay Fai'],
      ['07:00 On Lok Yun', 'Wat Pho', 'Wat Arun', '12:00 Thipsamai'],
    ],
  },
  {
    name: 'options',
    startDate: '2027-03-06',
    days: [
      [
        'Ya Kun Kaya Toast',
        'Tong Ah Eating House',
        'Maxwell Food Centre',
        'Tian Tian Hainanese Chicken Rice',
        '15:00 Hotel check-in',
        'Jumbo Seafood',
      ],
      ['328 Katong Laksa', '7-Eleven run for snacks', 'Gardens by the Bay', '24/7 Mustafa Centre'],
    ],
  },
  {
    name: 'tables-per-day',
    startDate: '2027-07-12',
    days: [
      ['08:30 El Pan de la Chola', '13:00 La Mar', '16:00 Descanso en el hotel'],
      ['Museo Larco', '20:00 Maido'],
    ],
  },
];

const CLIPBOARD_CHANGES = {
  'Windows line endings': text => text.replaceAll('\n', '\r\n'),
  'terminal color codes': text => text.replace(/.+/g, '\u001B[32m$&\u001B[0m'),
  'a byte order mark': text => `\uFEFF${text}`,
  'non-breaking spaces': text => text.replaceAll(' ', '\u00A0'),
  'decomposed accents': text => text.normalize('NFD'),
  indentation: text => text.replace(/^/gm, '    '),
};

beforeAll(() => void vi.setSystemTime(TODAY));

describe.each(ANSWERS)('the answer $name', ({ name, startDate, days }) => {
  it('has every stop on its day and at its time', () => {
    expect(parseOutline(readAnswer(name))).toEqual(days);
  });

  it(`has the start date ${startDate}`, () => {
    expect(parseItinerary(readAnswer(name)).startDate).toBe(startDate);
  });
});

describe.each(['parts-of-day', 'table', 'spanish', 'fenced-json'])('the answer %s', name => {
  it.each(Object.entries(CLIPBOARD_CHANGES))('reads the same with %s', (_, changeText) => {
    const text = readAnswer(name);

    expect(parseItinerary(changeText(text))).toEqual(parseItinerary(text));
  });
});
