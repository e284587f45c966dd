export const assistant = {
  title: 'Connect an assistant',
  headline: 'Plan in a chat, find it in Trips',
  description: 'Your assistant plans around your saved places and saves the trip for you.',
  addressTitle: 'Your connection address',
  copy: 'Copy the address',
  copied: 'Address copied',
  stepsTitle: 'How to connect',
  clients: { claude: 'Claude', chatGpt: 'ChatGPT', other: 'Other' },
  steps: {
    claude: {
      open: 'On claude.ai, open Settings, then Connectors.',
      add: 'Add a custom connector and paste the address.',
    },
    chatGpt: {
      open: 'On chatgpt.com, turn on Developer mode in Settings. It needs a paid ChatGPT plan.',
      add: 'Create a connector, paste the address and choose OAuth.',
    },
    other: {
      open: 'In your assistant’s settings, look for connectors or MCP servers.',
      add: 'Add a remote server and paste the address.',
    },
    signIn: 'Enter your Bitepin email and the code we send you.',
    ask: 'Ask: “Plan a weekend around my Bitepin places and save it.”',
  },
  privacy:
    'An assistant can see your places, lists, notes and trips, and change trips. It never sees your videos, screenshots or tickets.',
  connections: {
    title: 'Connected',
    lastUsed: 'Used {{age}}',
    neverUsed: 'Not used yet',
    disconnect: 'Disconnect',
    disconnectLabel: 'Disconnect {{name}}',
    confirmTitle: 'Disconnect {{name}}?',
    confirmMessage:
      'It will no longer see your places or change your trips. Trips it saved stay in Bitepin.',
    disconnected: '{{name}} disconnected',
  },
};
