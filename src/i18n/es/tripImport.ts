import type { tripImport as english } from '../en/tripImport';

export const tripImport: typeof english = {
  title: 'Planear con IA',
  prompt: {
    title: '1. Pregunta a tu asistente',
    description: 'Pega nuestro mensaje en ChatGPT, Claude u otro chat y planea allí el viaje.',
    placesTitle: 'Incluir mis lugares',
    noList: 'Ninguna lista',
    placeCount_one: '{{count}} lugar',
    placeCount_other: '{{count}} lugares',
    copy: 'Copiar el mensaje',
    copied: 'Mensaje copiado. Pégalo en tu asistente.',
  },
  answer: {
    title: '2. Trae la respuesta',
    description: 'Pégala aquí o compártela con Bitepin. Sirve cualquier plan por días.',
    label: 'La respuesta de tu asistente',
    placeholder: 'Día 1 – 3 de abril\n9:00 Desayuno en Kissa Aoi\n13:00 Sushi Hayate',
    paste: 'Pegar',
    clear: 'Borrar',
    required: 'Pega primero la respuesta de tu asistente.',
    submit: 'Ver el viaje',
  },
  connect: { title: 'Sin copiar ni pegar', description: 'Tu asistente guarda los viajes' },
  unreadable: {
    no_stops:
      'No encontramos ningún plan en este texto. Pide a tu asistente uno con «Día 1», «Día 2» y los lugares de cada día.',
    link_only: 'Es un enlace a un chat y no podemos abrirlo. Copia el texto de la respuesta.',
    prompt_only: 'Este es nuestro mensaje. Pégalo en tu asistente y trae aquí su respuesta.',
    truncated_json:
      'La respuesta está cortada. Cópiala entera o pide a tu asistente que la repita.',
    invalid_json:
      'Un día no tiene lista de paradas, una parada no tiene nombre o el formato está dañado. Pide a tu asistente que siga el formato de nuestro mensaje.',
    several_trips: 'Aquí hay más de un plan. Deja solo el que quieras.',
    too_long:
      'Es demasiado para un viaje: hasta 90 días, 50 paradas al día y 500 en total. Pega solo el plan o divídelo.',
  },
  preview: {
    title: 'Revisa tu viaje',
    nameLabel: 'Nombre del viaje',
    nameRequired: 'Ponle un nombre al viaje.',
    startDateLabel: 'Primer día',
    startDateRequired: 'Elige el primer día.',
    dayCount_one: '{{count}} día',
    dayCount_other: '{{count}} días',
    stopCount_one: '{{count}} parada',
    stopCount_other: '{{count}} paradas',
    locatedCount: '{{count}} en el mapa',
    day: 'Día {{dayNumber}}',
    freeDay: 'Sin planes',
    approximate: 'Aproximado',
    unlocated: 'No está en el mapa',
    flights: 'Vuelos',
    hotels: 'Hoteles',
    skippedCount_one: '{{count}} línea queda fuera',
    skippedCount_other: '{{count}} líneas quedan fuera',
    skippedHint: 'Comprueba que no falte ninguna parada',
    skippedHelp:
      'Las introducciones, los títulos de los días y los consejos no se guardan. Si ves una parada, ponla bajo su día o añádela después de guardar.',
    editAnswer: 'Editar la respuesta',
    save: 'Guardar viaje',
    saved: 'Viaje guardado',
  },
  dateNotices: {
    assumed: 'La respuesta no da las fechas completas. Comprueba que sean correctas.',
    past: 'Estas fechas ya han pasado. Revisa el año.',
    missing: 'La respuesta no tiene fechas. ¿Cuándo empieza el viaje?',
    ambiguous: 'Las fechas se pueden leer de dos formas. ¿Cuál es el primer día?',
    conflicting: 'Los días y las fechas de la respuesta no coinciden. ¿Cuándo empieza el viaje?',
    bookingsUnchanged:
      'Los vuelos y hoteles conservan sus fechas. Puedes editarlos después de guardar.',
  },
};
