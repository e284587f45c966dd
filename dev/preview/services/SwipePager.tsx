import { useMemo, type ReactElement } from 'react';
import { PanResponder, View } from 'react-native';
import type { PagerProps } from '../../../src/services/views';

const MIN_SWIPE_POINTS = 40;
const PAGE_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  grid: '100% / 100%',
} as const;

/** Shows the current page and changes it after a horizontal drag. */
export function SwipePager({ pageIndex, onPageChange, children, style }: PagerProps): ReactElement {
  const pageCount = children.length;
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
          Math.abs(dx) > Math.max(MIN_SWIPE_POINTS, Math.abs(dy)),
        onPanResponderRelease: (_event, { dx }) => {
          const nextIndex = pageIndex - Math.sign(dx);
          if (nextIndex >= 0 && nextIndex < pageCount) onPageChange(nextIndex);
        },
      }),
    [onPageChange, pageCount, pageIndex],
  );

  return (
    <View style={style} {...panHandlers}>
      {/* As in react-native-pager-view, a page fills the pager and does not size it. */}
      <div style={PAGE_STYLE}>{children[pageIndex]}</div>
    </View>
  );
}
