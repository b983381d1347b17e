import { Platform } from 'react-native';

// The server rejects a sign-in with a longer name.
const MAX_LENGTH = 80;

type AndroidDevice = { Manufacturer: string; Model: string; Release: string };

/** Some manufacturers repeat their name in `Model`, and some write it in lowercase. */
export function formatAndroidName({ Manufacturer, Model, Release }: AndroidDevice): string {
  const manufacturer = Manufacturer.charAt(0).toUpperCase() + Manufacturer.slice(1);
  const hasManufacturer = Model.toLowerCase().startsWith(Manufacturer.toLowerCase());
  const model = hasManufacturer ? Model : `${manufacturer} ${Model}`;
  return `${model}, Android ${Release}`.replace(/\s+/g, ' ').slice(0, MAX_LENGTH);
}

/** React Native does not report an iPhone's model. */
export function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return formatAndroidName(Platform.constants);
  }
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return isPad ? `iPad, iPadOS ${Platform.Version}` : `iPhone, iOS ${Platform.Version}`;
}
