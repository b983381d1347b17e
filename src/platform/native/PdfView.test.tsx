import { renderAsync, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

const file = { uri: 'file:///Documents/1.pdf', name: 'Lease.pdf', mimeType: 'application/pdf' };

it('shows the local file', async () => {
  await renderAsync(<PdfView file={file} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('source', { uri: file.uri });
});

it("overrides the library's default of trusting every certificate", async () => {
  await renderAsync(<PdfView file={file} onError={jest.fn()} />);

  expect(screen.root).toHaveProp('trustAllCerts', false);
});

it('reports a file that cannot be rendered', async () => {
  const onError = jest.fn();
  await renderAsync(<PdfView file={file} onError={onError} />);

  screen.root.props.onError(new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalled();
});

it('reports a file that is displayed', async () => {
  const onLoad = jest.fn();
  await renderAsync(<PdfView file={file} onLoad={onLoad} />);

  screen.root.props.onLoadComplete(1, file.uri);

  expect(onLoad).toHaveBeenCalledWith();
});

it('reports a pressed link', async () => {
  const onLinkPress = jest.fn();
  await renderAsync(<PdfView file={file} onLinkPress={onLinkPress} />);

  screen.root.props.onPressLink('https://example.org/terms');

  expect(onLinkPress).toHaveBeenCalledWith('https://example.org/terms');
});
