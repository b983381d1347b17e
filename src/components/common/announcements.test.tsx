import { NavigationContext } from '@react-navigation/native';
import { renderAsync, screen } from '@testing-library/react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Field } from './Field';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

function listAnnouncements() {
  return announce.mock.calls.map(([message]) => message);
}

beforeEach(() => announce.mockClear());

it("announces a field's error when it appears", async () => {
  await renderAsync(<Field label="Plate" hint="Letters and digits" />);

  await screen.rerenderAsync(<Field label="Plate" error="Enter the plate." />);

  expect(listAnnouncements()).toEqual(['Enter the plate.']);
});

it('announces an unchanged error once', async () => {
  await renderAsync(<Field label="Plate" error="Enter the plate." />);

  await screen.rerenderAsync(<Field label="Plate" error="Enter the plate." />);

  expect(listAnnouncements()).toHaveLength(1);
});

it('announces each value of a live text', async () => {
  await renderAsync(<AppText aria-live="polite">Photo 1 of 2</AppText>);

  await screen.rerenderAsync(<AppText aria-live="polite">Photo 2 of 2</AppText>);

  expect(listAnnouncements()).toEqual(['Photo 1 of 2', 'Photo 2 of 2']);
});

it.each([
  ['danger', ['Not saved']],
  ['warning', ['Not saved']],
  ['neutral', []],
])('announces a %s banner as %j', async (tone, expectedAnnouncements) => {
  await renderAsync(<Banner icon={CircleAlert} tone={tone} message="Not saved" />);

  expect(listAnnouncements()).toEqual(expectedAnnouncements);
});

it('announces a banner with a countdown once', async () => {
  const bannerProps = { icon: CircleAlert, tone: 'danger', title: 'Locked' };
  await renderAsync(<Banner {...bannerProps} message="14:59 left" />);

  await screen.rerenderAsync(<Banner {...bannerProps} message="14:58 left" />);

  expect(listAnnouncements()).toEqual(['Locked']);
});

it('announces nothing from a screen that another one covers', async () => {
  await renderAsync(
    <NavigationContext value={{ isFocused: () => false }}>
      <Field label="Plate" error="Enter the plate." />
    </NavigationContext>,
  );

  expect(listAnnouncements()).toEqual([]);
});
