import { screen, waitFor } from '@testing-library/react-native';
import { endSession } from '../../src/services/auth/session';
import { choosePhotos, createJpeg } from '../support/photos';
import { pressButton, renderApp } from '../support/renderApp';
import { fillCityReport, listOwnRequests, sendForm } from '../support/requestForms';
import { callFactory } from '../support/testServer';

async function renderReportForm() {
  const user = await callFactory('createUser');
  const initialUrl = 'quadra://requests/new/city/city_problem';
  return { user, platform: await renderApp({ user, initialUrl }) };
}

it('adds five of six picked photos, and shows a notice', async () => {
  const { platform } = await renderReportForm();

  await choosePhotos(platform, Array(6).fill('photo'));

  expect(await screen.findByText(/room for only 5 photos/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(5);
});

it('does not send the report while its photos are being prepared', async () => {
  const { platform } = await renderReportForm();
  jest
    .spyOn(platform.imageResizer, 'resizeToJpeg')
    .mockReturnValueOnce(new Promise(() => undefined));
  await fillCityReport();
  await choosePhotos(platform, ['photo']);
  await screen.findByText('Getting your photos ready…');

  await pressButton('Send report');

  expect(await screen.findByText('Wait until your photos are ready.')).toBeOnTheScreen();
});

it('explains a denied camera permission', async () => {
  const { platform } = await renderReportForm();
  platform.photoPicker.nextResult = { failure: 'denied' };

  await pressButton('Take a photo');

  expect(await screen.findByText(/allow it in your phone’s Settings/)).toBeOnTheScreen();
});

it('sends the report once the photo that the server rejected is removed', async () => {
  const { user, platform } = await renderReportForm();
  await fillCityReport();
  await choosePhotos(platform, [await createJpeg(), '\0\0\0\x18ftypheic']);
  await pressButton('Send report');
  await screen.findByText(/^Photo 2: Quadra can’t read HEIC photos/);

  await pressButton('Remove photo 2');
  await sendForm('Send report');

  expect(await listOwnRequests(user)).toMatchObject([{ photos: [expect.any(String)] }]);
});

it('names the pixel limit that a photo exceeds', async () => {
  const { platform } = await renderReportForm();
  const jpeg = await createJpeg();
  const dimensionsIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  await fillCityReport();
  await choosePhotos(platform, [jpeg.fill(0xee, dimensionsIndex, dimensionsIndex + 4)]);

  await pressButton('Send report');

  expect(await screen.findByText(/more than 25 megapixels/)).toBeOnTheScreen();
});

it('erases downloaded photos when the session ends', async () => {
  const author = await callFactory('createUser');
  const { url } = await callFactory('createPhotoUpload', { userId: author.id });
  const report = { author, type: 'city_problem', photos: [url] };
  const { request } = await callFactory('createRequest', report);
  const platform = await renderApp({ user: author, initialUrl: `quadra://requests/${request.id}` });
  await pressButton('Open photo 1 of 1');
  await waitFor(() => expect(platform.fileStore.downloads.size).toBe(2));

  await endSession(platform);

  expect(platform.fileStore.downloads.size).toBe(0);
});
