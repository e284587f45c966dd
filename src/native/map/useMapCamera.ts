import { useEffect, useImperativeHandle, useRef, useState, type Ref, type RefObject } from 'react';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapHandle, Region } from '../../services/map';
import { convertToNativeRegion } from './conversions';

const MOVE_DURATION_MS = 350;

/**
 * Implements `handleRef`. A move waits for `canMove`: Android ignores one before the map is
 * ready and throws while the map has no size.
 */
export function useMapCamera(
  handleRef: Ref<MapHandle> | undefined,
  canMove: boolean,
): RefObject<MapView | null> {
  const mapRef = useRef<MapView>(null);
  const [pendingRegion, setPendingRegion] = useState<Region | null>(null);
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;

  useImperativeHandle(handleRef, () => ({ moveToRegion: setPendingRegion }), []);

  useEffect(() => {
    if (!pendingRegion || !canMove) return;
    mapRef.current?.animateToRegion(convertToNativeRegion(pendingRegion), durationMs);
    setPendingRegion(null);
  }, [pendingRegion, canMove, durationMs]);

  return mapRef;
}
