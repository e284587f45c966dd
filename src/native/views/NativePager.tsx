import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '../../services/views';

export function NativePager({
  pageIndex,
  onPageChange,
  children,
  style,
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const displayedIndexRef = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex === displayedIndexRef.current) return;
    displayedIndexRef.current = pageIndex;
    pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  function reportSelectedPage(selectedIndex: number): void {
    // The native view also reports the initial page and the page that we set.
    if (selectedIndex === displayedIndexRef.current) return;
    displayedIndexRef.current = selectedIndex;
    onPageChange(selectedIndex);
  }

  return (
    <PagerView
      ref={pagerRef}
      style={style}
      initialPage={initialPageIndex}
      lazy
      lazyPreloadDistance={1}
      onPageSelected={event => reportSelectedPage(event.nativeEvent.position)}
    >
      {children.map(page => (
        <View key={page.key}>{page}</View>
      ))}
    </PagerView>
  );
}
