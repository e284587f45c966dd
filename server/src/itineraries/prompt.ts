import type { z } from 'zod';
import type { itinerarySchema } from './format.js';

/** The values describe their fields, so that an assistant has no example trip to copy. */
export const FORMAT_TEMPLATE: z.input<typeof itinerarySchema> = {
  title: '…',
  destination: 'City, Country',
  days: [
    {
      date: 'YYYY-MM-DD',
      city: 'City, Country',
      stops: [{ name: '…', time: 'HH:mm', note: '…', address: '…', lat: null, lon: null }],
    },
  ],
  flights: [
    {
      carrier: '…',
      flightNo: '…',
      depart: { airportCode: 'IATA', date: 'YYYY-MM-DD', time: 'HH:mm' },
      arrive: { airportCode: 'IATA', date: 'YYYY-MM-DD', time: 'HH:mm' },
    },
  ],
  hotels: [
    {
      hotelName: '…',
      address: '…',
      checkIn: { date: 'YYYY-MM-DD', time: 'HH:mm' },
      checkOut: { date: 'YYYY-MM-DD', time: 'HH:mm' },
    },
  ],
};

const PROMPT_TEXT = {
  en: {
    request:
      'Help me plan a trip built around great food. First ask me where and when I am going and what I like. Then suggest a plan for each day.',
    places:
      'These are places I have saved. Build the plan around them and keep their names as they are:',
    format:
      'When I am happy with the plan, give it to me as one JSON code block in this format, so that I can paste it into the Bitepin app:',
    rules:
      'In "name", write only the name of the place. Use local 24-hour times. Fill in "lat" and "lon" only if you know them, and include only the flights and hotels that I tell you about.',
  },
  es: {
    request:
      'Ayúdame a planear un viaje para comer bien. Primero pregúntame adónde y cuándo voy y qué me gusta. Después propón un plan para cada día.',
    places:
      'Estos son lugares que he guardado. Organiza el plan en torno a ellos y no cambies sus nombres:',
    format:
      'Cuando el plan me guste, dámelo en un solo bloque de código JSON con este formato, sin traducir las claves, para pegarlo en la app Bitepin:',
    rules:
      'En "name" escribe solo el nombre del lugar. Usa la hora local en formato de 24 horas. Rellena "lat" y "lon" solo si los conoces, e incluye solo los vuelos y hoteles que yo te diga.',
  },
};

interface PromptPlace {
  name: string;
  address: string | null;
  city: string | null;
}

/** Builds the text that the user pastes into an assistant. It leaves out their private notes. */
export function buildPrompt(language: keyof typeof PROMPT_TEXT, places: PromptPlace[]): string {
  const text = PROMPT_TEXT[language];
  const placeLines = places.map(
    ({ name, address, city }) => `- ${[name, address, city].filter(Boolean).join(' · ')}`,
  );
  const placeParagraphs = places.length > 0 ? [[text.places, ...placeLines].join('\n')] : [];
  const template = ['```json', JSON.stringify(FORMAT_TEMPLATE), '```'].join('\n');
  return [text.request, ...placeParagraphs, text.format, template, text.rules].join('\n\n');
}
