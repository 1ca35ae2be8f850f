import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createDepotMap } from '../../../app/device/createDepotMap.js';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
}));

test('there is no map without an access token', () => {
  expect(createDepotMap(undefined)).toBeNull();
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

test('Mapbox starts with the map, without telemetry, and each depot is a marker', async () => {
  const DepotMap = createDepotMap('pk.example');
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  const onSelectDepot = jest.fn();
  render(
    <DepotMap
      depots={[{ id: 'leeds', name: 'Leeds', lat: 53.78, lng: -1.53 }]}
      onSelectDepot={onSelectDepot}
    />,
  );
  fireEvent.press(await screen.findByLabelText('Leeds on the map'));

  expect(onSelectDepot).toHaveBeenCalledWith('leeds');
  expect(screen.root.findByType('MarkerView').props.coordinate).toEqual([-1.53, 53.78]);
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.example');
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});
