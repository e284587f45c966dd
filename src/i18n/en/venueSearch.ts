export const venueSearch = {
  title: 'Find the place',
  name: 'Restaurant name',
  area: 'City or neighborhood',
  clear: 'Clear: {{label}}',
  prompt: 'Type the restaurant’s name. Adding the city puts the right one first.',
  noResultsTitle: 'Not listed yet',
  noResults: 'We don’t know “{{query}}”. You can still save it with your own pin.',
  notCovered:
    'We don’t have restaurants listed for {{area}} yet. You can save this one with your own pin.',
  unknownArea: 'We don’t know where “{{area}}” is, so these results are from everywhere.',
  pinYourself: 'Pin it yourself',
  notInList: 'Not here? Pin it yourself',
  ownPin: 'Your own pin',
  pin: {
    mapsLink: 'Maps link (optional)',
    paste: 'Paste',
    hint: 'Move the map to put the pin on the restaurant',
    zoomIn: 'Zoom in until you can see the street.',
    locate: 'Go to my location',
    nameRequired: 'Enter the restaurant’s name.',
    confirm: 'Use this spot',
  },
};
