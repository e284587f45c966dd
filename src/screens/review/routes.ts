import { ManualSearchScreen } from './ManualSearchScreen';
import { ReviewScreen } from './ReviewScreen';
import { ScreenshotScreen } from './ScreenshotScreen';

export const reviewRoutes = {
  Review: ReviewScreen,
  ManualSearch: ManualSearchScreen,
  Screenshot: ScreenshotScreen,
};
