import { ConnectAssistantScreen } from './ConnectAssistantScreen';

export const assistantRoutes = {
  ConnectAssistant: ConnectAssistantScreen,
};
