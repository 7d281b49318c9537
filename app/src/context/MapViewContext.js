import { createContext, useContext } from 'react';

/**
 * Holds the `MapView` component that the entry point passes to <App>, or null for a build without
 * a map. Every point is a WGS-84 `{ lat, lng }`. Its props are:
 *
 * - `center` and `radiusKm`: the area to show
 * - `markers`: `[{ id, title, lat, lng }]`, with `selectedMarkerId` and `onMarkerPress(id)`
 * - `userPosition`: the device's position, when known
 * - `pin` and `onPinChange(point)`: a point that a tap on the map moves
 * - `style`
 */
export const MapViewContext = createContext(null);

export function useMapView() {
  return useContext(MapViewContext);
}
