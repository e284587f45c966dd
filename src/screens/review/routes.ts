import { ReviewScreen } from './ReviewScreen';
import { ScreenshotScreen } from './ScreenshotScreen';

export const reviewRoutes = {
  Review: ReviewScreen,
  Screenshot: ScreenshotScreen,
};
