import { SheetBackground, SheetHandle } from '../../../components/layout/SheetParts';

/** The props that the sheets on a map share. Screen readers read the content, not the frame. */
export const MAP_SHEET_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  animationConfigs: { duration: 240 },
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
};
