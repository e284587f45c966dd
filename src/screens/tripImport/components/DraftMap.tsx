import type { ReactElement } from 'react';
import type { TripDraft } from '../../../api/schema';
import { MapSnippet } from '../../../components/common/MapSnippet';
import type { MapMarker } from '../../../services/map';

export function DraftMap({ draft }: { draft: TripDraft }): ReactElement | null {
  const markers = draft.days
    .flatMap(day => day.stops)
    .flatMap(({ name, lat, lon }, index): MapMarker[] =>
      lat === null || lon === null
        ? []
        : [{ id: String(index), lat, lon, appearance: { kind: 'want' }, accessibilityLabel: name }],
    );
  return markers.length > 0 ? <MapSnippet markers={markers} /> : null;
}
