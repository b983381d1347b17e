import { screen } from '@testing-library/react-native';
import { pressButton } from './renderApp';
import { callFactory } from './testServer';

/** Picks a valid PDF in the field that shows `currentLabel`, and waits for its upload. */
export async function uploadPdf(
  { documentPicker, fileStore },
  fileName,
  currentLabel = 'Choose a PDF',
) {
  const content = await callFactory('renderPdf');
  documentPicker.nextFile = fileStore.createFile(fileName, 'application/pdf', content);
  await pressButton(currentLabel);
  await screen.findByRole('button', { name: fileName, disabled: false });
}
