import { NativeMapView } from '@milepost/app/native/NativeMapView';
import { fireEvent, render, screen } from '@testing-library/react-native';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

// One point in Beijing, in both datums. They are about 550 m apart.
const WGS84_POINT = { lat: 39.915, lng: 116.404 };
const GCJ02_COORDINATE = { latitude: 39.916404, longitude: 116.410244 };

/** Matches each number of `point` to about 5 m. */
function matchPoint(point) {
  return Object.fromEntries(
    Object.entries(point).map(([name, degrees]) => [name, expect.closeTo(degrees, 4)]),
  );
}

function renderMap(props) {
  render(<NativeMapView center={WGS84_POINT} radiusKm={20} {...props} />);
}

test('the center reaches the map as GCJ-02', () => {
  renderMap();

  const { initialRegion } = screen.UNSAFE_getByType('MapView').props;
  expect(initialRegion).toMatchObject(matchPoint(GCJ02_COORDINATE));
});

test.each([
  ['a shop', { markers: [{ id: 'shop', title: 'Bayside Car Care', ...WGS84_POINT }] }],
  ['the user’s position', { userPosition: WGS84_POINT }],
  ['the pin', { pin: WGS84_POINT }],
])('%s reaches the map as GCJ-02', (_name, props) => {
  renderMap(props);

  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual(matchPoint(GCJ02_COORDINATE));
});

test.each([
  ['MapView', 'press'],
  ['MapView', 'poiClick'],
  ['Marker', 'dragEnd'],
])('a %s %s event moves the pin in WGS-84', (elementType, eventName) => {
  const handlePinChange = jest.fn();
  renderMap({ pin: { lat: 39.9, lng: 116.3 }, onPinChange: handlePinChange });

  fireEvent(screen.UNSAFE_getByType(elementType), eventName, {
    nativeEvent: { coordinate: GCJ02_COORDINATE },
  });

  expect(handlePinChange).toHaveBeenCalledWith(matchPoint(WGS84_POINT));
});
