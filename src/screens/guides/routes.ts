import { GuideScreen } from './GuideScreen';

export const guidesRoutes = {
  Guide: GuideScreen,
};
