import { useRef, type PointerEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PagerProps } from '../../../src/services/views';

const MIN_SWIPE_POINTS = 40;
const PAGE_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  grid: '100% / 100%',
  touchAction: 'pan-y',
  userSelect: 'none',
} as const;

/** Shows the current page and changes it after a horizontal drag. */
export function SwipePager({ pageIndex, onPageChange, children, style }: PagerProps): ReactElement {
  const dragStartXRef = useRef<number | null>(null);

  function finishDrag({ clientX }: PointerEvent): void {
    const distance = clientX - (dragStartXRef.current ?? clientX);
    dragStartXRef.current = null;
    const nextIndex = pageIndex - Math.sign(distance);
    if (Math.abs(distance) >= MIN_SWIPE_POINTS && children[nextIndex]) onPageChange(nextIndex);
  }

  return (
    <View style={style}>
      {/* As in react-native-pager-view, a page fills the pager and does not size it. */}
      <div
        style={PAGE_STYLE}
        onPointerDown={event => (dragStartXRef.current = event.clientX)}
        onPointerUp={finishDrag}
      >
        {children[pageIndex]}
      </div>
    </View>
  );
}
