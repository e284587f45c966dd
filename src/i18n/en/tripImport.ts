export const tripImport = {
  title: 'Plan with an AI assistant',
  prompt: {
    title: '1. Ask your assistant',
    description:
      'Paste our prompt into ChatGPT, Claude or any other chat, and plan the trip there.',
    placesTitle: 'Include my places',
    noList: 'No list',
    placeCount_one: '{{count}} place',
    placeCount_other: '{{count}} places',
    copy: 'Copy the prompt',
    copied: 'Prompt copied. Paste it into your assistant.',
  },
  answer: {
    title: '2. Bring the answer back',
    description: 'Paste it here or share it to Bitepin. Any day-by-day plan works.',
    label: 'Your assistant’s answer',
    placeholder: 'Day 1 – April 3\n9:00 Breakfast at Kissa Aoi\n13:00 Sushi Hayate',
    paste: 'Paste',
    clear: 'Clear',
    required: 'Paste your assistant’s answer first.',
    submit: 'Preview the trip',
  },
  connect: { title: 'Skip the pasting', description: 'Let your assistant save trips' },
  unreadable: {
    no_stops:
      'We couldn’t find a plan in this text. Ask your assistant for one with “Day 1”, “Day 2” and the places under each.',
    link_only:
      'This is a link to a chat, and we can’t open it. Copy the text of the answer instead.',
    prompt_only: 'This is our prompt. Paste it into your assistant, then bring its answer here.',
    truncated_json:
      'The answer is cut off. Copy all of it, or ask your assistant to send it again.',
    invalid_json:
      'A day has no list of stops, a stop has no name, or the format is broken. Ask your assistant to follow our prompt’s format.',
    several_trips: 'There’s more than one plan here. Keep only the one you want.',
    too_long:
      'This is too long for one trip: up to 90 days, 50 stops a day and 500 in all. Paste only the plan, or split it.',
  },
  preview: {
    title: 'Check your trip',
    nameLabel: 'Trip name',
    nameRequired: 'Give the trip a name.',
    startDateLabel: 'First day',
    startDateRequired: 'Choose the first day.',
    dayCount_one: '{{count}} day',
    dayCount_other: '{{count}} days',
    stopCount_one: '{{count}} stop',
    stopCount_other: '{{count}} stops',
    locatedCount: '{{count}} on the map',
    day: 'Day {{dayNumber}}',
    freeDay: 'Nothing planned',
    approximate: 'Approximate',
    unlocated: 'Not on the map',
    flights: 'Flights',
    hotels: 'Hotels',
    skippedCount_one: '{{count}} line isn’t in the trip',
    skippedCount_other: '{{count}} lines aren’t in the trip',
    skippedHint: 'Check that no stop is among them',
    skippedHelp:
      'Introductions, day titles and tips aren’t saved. If you see a stop here, move it under its day or add it after saving.',
    editAnswer: 'Edit the answer',
    save: 'Save trip',
    saved: 'Trip saved',
  },
  dateNotices: {
    assumed: 'The answer doesn’t give the full dates, so check that we got them right.',
    past: 'These dates are in the past. Check the year.',
    missing: 'The answer has no dates. When does the trip start?',
    ambiguous: 'The dates can be read two ways. Which is the first day?',
    conflicting: 'The days and dates in the answer don’t agree. When does the trip start?',
    bookingsUnchanged: 'Flights and hotels keep their own dates. You can edit them after saving.',
  },
};
