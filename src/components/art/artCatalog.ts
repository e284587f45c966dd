import type { ImageRequireSource } from 'react-native';
import airplane from '../../assets/art/airplane.webp';
import beer from '../../assets/art/beer.webp';
import bento from '../../assets/art/bento.webp';
import books from '../../assets/art/books.webp';
import bubbleTea from '../../assets/art/bubbleTea.webp';
import burger from '../../assets/art/burger.webp';
import cake from '../../assets/art/cake.webp';
import chicken from '../../assets/art/chicken.webp';
import cloud from '../../assets/art/cloud.webp';
import coffee from '../../assets/art/coffee.webp';
import compass from '../../assets/art/compass.webp';
import croissant from '../../assets/art/croissant.webp';
import curry from '../../assets/art/curry.webp';
import dumpling from '../../assets/art/dumpling.webp';
import envelope from '../../assets/art/envelope.webp';
import flatbread from '../../assets/art/flatbread.webp';
import iceCream from '../../assets/art/iceCream.webp';
import inbox from '../../assets/art/inbox.webp';
import lock from '../../assets/art/lock.webp';
import luggage from '../../assets/art/luggage.webp';
import magnifier from '../../assets/art/magnifier.webp';
import map from '../../assets/art/map.webp';
import paella from '../../assets/art/paella.webp';
import pancakes from '../../assets/art/pancakes.webp';
import pasta from '../../assets/art/pasta.webp';
import pizza from '../../assets/art/pizza.webp';
import ramen from '../../assets/art/ramen.webp';
import salad from '../../assets/art/salad.webp';
import sandwich from '../../assets/art/sandwich.webp';
import shrimp from '../../assets/art/shrimp.webp';
import skewer from '../../assets/art/skewer.webp';
import sparkles from '../../assets/art/sparkles.webp';
import steak from '../../assets/art/steak.webp';
import stew from '../../assets/art/stew.webp';
import sushi from '../../assets/art/sushi.webp';
import taco from '../../assets/art/taco.webp';
import ticket from '../../assets/art/ticket.webp';
import wine from '../../assets/art/wine.webp';
import type { gradients } from '../../styles/tokens';

export const ART_CATALOG = {
  airplane: { image: airplane, gradient: 'blue' },
  beer: { image: beer, gradient: 'blue' },
  bento: { image: bento, gradient: 'green' },
  books: { image: books, gradient: 'lilac' },
  bubbleTea: { image: bubbleTea, gradient: 'lilac' },
  burger: { image: burger, gradient: 'yellow' },
  cake: { image: cake, gradient: 'pink' },
  chicken: { image: chicken, gradient: 'yellow' },
  cloud: { image: cloud, gradient: 'blue' },
  coffee: { image: coffee, gradient: 'peach' },
  compass: { image: compass, gradient: 'green' },
  croissant: { image: croissant, gradient: 'pink' },
  curry: { image: curry, gradient: 'green' },
  dumpling: { image: dumpling, gradient: 'lilac' },
  envelope: { image: envelope, gradient: 'peach' },
  flatbread: { image: flatbread, gradient: 'blue' },
  iceCream: { image: iceCream, gradient: 'lilac' },
  inbox: { image: inbox, gradient: 'peach' },
  lock: { image: lock, gradient: 'lilac' },
  luggage: { image: luggage, gradient: 'yellow' },
  magnifier: { image: magnifier, gradient: 'lilac' },
  map: { image: map, gradient: 'green' },
  paella: { image: paella, gradient: 'peach' },
  pancakes: { image: pancakes, gradient: 'yellow' },
  pasta: { image: pasta, gradient: 'pink' },
  pizza: { image: pizza, gradient: 'yellow' },
  ramen: { image: ramen, gradient: 'peach' },
  salad: { image: salad, gradient: 'green' },
  sandwich: { image: sandwich, gradient: 'blue' },
  shrimp: { image: shrimp, gradient: 'blue' },
  skewer: { image: skewer, gradient: 'peach' },
  sparkles: { image: sparkles, gradient: 'lilac' },
  steak: { image: steak, gradient: 'pink' },
  stew: { image: stew, gradient: 'peach' },
  sushi: { image: sushi, gradient: 'blue' },
  taco: { image: taco, gradient: 'green' },
  ticket: { image: ticket, gradient: 'pink' },
  wine: { image: wine, gradient: 'pink' },
} satisfies Record<string, { image: ImageRequireSource; gradient: keyof typeof gradients }>;

export type ArtName = keyof typeof ART_CATALOG;
