import { randomUUID } from 'node:crypto';
import type { StopFields, TripPlan } from '../../src/trips/schemas.js';

const BLANK_STOP: StopFields = {
  name: '',
  address: null,
  lat: null,
  lon: null,
  isApproximate: false,
  externalRef: null,
  placeId: null,
  time: null,
  note: '',
};

/** `seedTrips` fills in the name and the location from the sample index. */
function buildVenueStop(slug: string, time: string, note = ''): StopFields {
  return { ...BLANK_STOP, externalRef: `sample:${slug}`, time, note };
}

export function buildTokyoPlan(year: number): TripPlan {
  return {
    id: randomUUID(),
    title: 'Tokyo in spring',
    destination: 'Tokyo',
    startDate: `${year}-04-03`,
    endDate: `${year}-04-08`,
    importedFrom: 'assistant',
    days: [
      {
        date: `${year}-04-03`,
        stops: [
          {
            ...BLANK_STOP,
            name: 'Leave the cat with Sam',
            time: '07:30',
            lat: 45.5122,
            lon: -122.6258,
          },
          { ...BLANK_STOP, name: 'Pick up yen', time: '08:15', lat: 45.5592, lon: -122.6612 },
          { ...BLANK_STOP, name: 'Portland airport', time: '09:00', lat: 45.5887, lon: -122.5931 },
        ],
      },
      {
        date: `${year}-04-04`,
        stops: [
          { ...BLANK_STOP, name: 'Pick up transit cards', note: 'At the airport station' },
          buildVenueStop('udon-shirakumo', '17:30'),
          buildVenueStop('izakaya-hotarubi', '20:00'),
        ],
      },
      {
        date: `${year}-04-05`,
        stops: [
          buildVenueStop('kissa-aoi', '09:00', 'Toast and coffee'),
          { ...BLANK_STOP, name: 'Riverside market', time: '11:00', lat: 35.6712, lon: 139.7809 },
          buildVenueStop('sushi-hayate', '13:00', 'Counter for two'),
          buildVenueStop('yakitori-tomoshibi', '19:00', 'Cash only'),
        ],
      },
      {
        date: `${year}-04-06`,
        stops: [
          buildVenueStop('paper-crane-pancakes', '09:30'),
          {
            ...BLANK_STOP,
            name: 'Meguro River blossoms',
            time: '11:00',
            lat: 35.6455,
            lon: 139.6985,
            isApproximate: true,
          },
          buildVenueStop('ramen-kogarashi', '18:30', 'Buy a ticket at the machine first'),
        ],
      },
      {
        date: `${year}-04-07`,
        stops: [
          buildVenueStop('menya-tsubame', '12:00'),
          buildVenueStop('yakitori-kemuriya', '19:30'),
        ],
      },
    ],
    flights: [
      {
        carrier: 'Pacific Air',
        flightNo: 'PA 69',
        depart: { airportCode: 'PDX', date: `${year}-04-03`, time: '11:40' },
        arrive: { airportCode: 'HND', date: `${year}-04-04`, time: '14:35' },
        note: '',
      },
    ],
    hotels: [
      {
        hotelName: 'Hotel Kawabe',
        address: '2-14 Kuramae, Taito',
        lat: 35.7036,
        lon: 139.7928,
        checkIn: { date: `${year}-04-04`, time: '15:00' },
        checkOut: { date: `${year}-04-08`, time: '11:00' },
        note: '',
      },
    ],
  };
}

export function buildPortlandPlan(year: number): TripPlan {
  return {
    id: randomUUID(),
    title: 'Portland food weekend',
    destination: 'Portland',
    startDate: `${year}-09-12`,
    endDate: `${year}-09-13`,
    importedFrom: 'manual',
    days: [
      {
        date: `${year}-09-12`,
        stops: [buildVenueStop('tacos-el-faro', '12:30'), buildVenueStop('kumo-ramen', '19:00')],
      },
      { date: `${year}-09-13`, stops: [buildVenueStop('little-fold', '11:00')] },
    ],
    flights: [],
    hotels: [],
  };
}
