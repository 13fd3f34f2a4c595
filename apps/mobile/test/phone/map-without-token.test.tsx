import { setTelemetryEnabled } from '@rnmapbox/maps';
import { render, screen } from '@testing-library/react-native';
import { SiteMap } from '@/components/shared/map/site-map';
import { settings } from '@/lib/settings';

jest.mock('@rnmapbox/maps', () => ({ setTelemetryEnabled: jest.fn() }));

test('a development build with no token shows a notice and makes no map view', async () => {
  settings.mapboxToken = null;
  render(<SiteMap label="Site" />);
  expect(await screen.findByText('The map cannot be shown on this device.')).toBeOnTheScreen();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});
