import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { createFakeMapPlatform } from '../../../test/fakes/mapPlatform';
import { pickPoint, tapMap } from '../../../test/support/map';
import { createWrapper } from '../../../test/support/providers';
import { fillField, pressButton } from '../../../test/support/renderApp';
import { Button } from '../common';
import { FormLocationField } from './FormLocationField';

const point = { lat: 52.4312, lon: 13.5275 };
const outsidePoint = { lat: 48.85, lon: 2.35 };

function PickupForm({ onSubmit }) {
  const form = useForm({ defaultValues: { pickup: { point: null, text: '' } } });
  return (
    <>
      <FormLocationField
        control={form.control}
        name="pickup"
        label="Pickup"
        otherMarker={{ point: { lat: 52.429, lon: 13.534 }, label: 'Drop-off', tone: 'success' }}
        maxLength={10}
        isRequired
      />
      <Button label="Send" onPress={form.handleSubmit(({ pickup }) => onSubmit(pickup))} />
    </>
  );
}

async function renderForm(geolocationState = {}) {
  const platform = createFakeMapPlatform();
  const geolocation = Object.assign(platform.geolocation, geolocationState);
  const onSubmit = jest.fn();
  await renderAsync(<PickupForm onSubmit={onSubmit} />, { wrapper: createWrapper(platform) });

  async function submitForm() {
    await pressButton('Send');
    await waitFor(() => expect(onSubmit).toHaveBeenCalled());
    return onSubmit.mock.lastCall[0];
  }

  return { geolocation, submitForm };
}

async function pressUseMyLocation() {
  await pressButton('Pickup: choose on map');
  await pressButton('Use my location');
}

it('takes a tapped point without the location permission', async () => {
  const { geolocation, submitForm } = await renderForm();

  await pickPoint('Pickup', point);

  expect(await submitForm()).toEqual({ point, text: '' });
  expect(geolocation.permissionRequestCount).toBe(0);
});

it('takes a typed location of maxLength characters', async () => {
  const { submitForm } = await renderForm();

  await fillField('Pickup', 'North gate');

  expect(await submitForm()).toEqual({ point: null, text: 'North gate' });
});

it.each([
  ['   ', 'Choose the place on the map, or type it.'],
  ['North gates', 'Use at most 10 characters.'],
])('rejects the text "%s"', async (text, expectedMessage) => {
  await renderForm();

  await fillField('Pickup', text);
  await pressButton('Send');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the confirmed point when the picker is closed without confirming', async () => {
  const { submitForm } = await renderForm();
  await pickPoint('Pickup', point);

  await pressButton('Pickup: change on map');
  await tapMap({ lat: 52.433, lon: 13.533 });
  await pressButton('Close the map');

  expect(await submitForm()).toEqual({ point, text: '' });
});

it('keeps the text when the pin is removed', async () => {
  const { submitForm } = await renderForm();
  await fillField('Pickup', 'Library');
  await pickPoint('Pickup', point);

  await pressButton('Pickup: remove the pin');

  expect(await submitForm()).toEqual({ point: null, text: 'Library' });
});

it('shows the other marker in the picker', async () => {
  await renderForm();

  await pressButton('Pickup: choose on map');

  expect(await screen.findByText('Drop-off at 52.429, 13.534')).toBeOnTheScreen();
});

it('marks the position of the phone', async () => {
  await renderForm({ position: point });

  await pressUseMyLocation();

  expect(await screen.findByText('Marked at 52.43120, 13.52750')).toBeOnTheScreen();
});

it('keeps a point that was tapped while the position was pending', async () => {
  let resolvePosition;
  const position = new Promise(resolve => (resolvePosition = resolve));
  const { submitForm } = await renderForm({ getCurrentPosition: () => position });
  await pressUseMyLocation();
  await tapMap(point);

  await act(async () => resolvePosition({ lat: 52.433, lon: 13.533 }));
  await pressButton('Confirm place');

  expect(await submitForm()).toEqual({ point, text: '' });
});

it.each([
  [{ promptResult: 'denied' }, 'Location wasn’t allowed'],
  [{ permission: 'blocked' }, 'Location is blocked for Quadra'],
  [{ permission: 'disabled' }, 'Location is off on this phone'],
  [{ position: null }, 'We can’t find your location'],
  [{ position: outsidePoint }, 'You seem to be outside the district'],
])('explains why there is no position for %j', async (geolocationState, expectedMessage) => {
  await renderForm(geolocationState);

  await pressUseMyLocation();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('opens the system settings when the permission is blocked', async () => {
  const { geolocation } = await renderForm({ permission: 'blocked' });
  await pressUseMyLocation();

  await pressButton('Open phone settings');

  expect(geolocation.areSystemSettingsOpen).toBe(true);
});

it('rejects a tap outside the district', async () => {
  await renderForm();
  await pressButton('Pickup: choose on map');

  await tapMap(outsidePoint);

  expect(await screen.findByText('That spot is outside the district')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm place' })).toBeDisabled();
});
