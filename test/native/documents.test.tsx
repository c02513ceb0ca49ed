import { render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { nativeDocuments } from '../../src/adapters/documents/nativeDocuments';
import { NativePdfView } from '../../src/adapters/documents/NativePdfView';

jest.mock('react-native-pdf-renderer', () =>
  jest.requireActual('react-native-pdf-renderer/dist/mock'),
);
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(37, 80, 68, 70);

const writePdf = (accountId) => nativeDocuments.write(accountId, 'demande.pdf', BYTES);
const createError = (code) => Object.assign(new Error(code), { code });

function pickDirectory(name) {
  const directory = new Directory(Paths.document, name);
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return directory;
}

test('finds the latest bytes written under a name', async () => {
  await nativeDocuments.write('first', 'demande.pdf', Uint8Array.of(1, 2, 3, 4, 5, 6));
  await writePdf('first');

  const uri = await nativeDocuments.find('first', 'demande.pdf');

  expect(await new File(uri).bytes()).toEqual(BYTES);
});

test('does not find the document of another account', async () => {
  await writePdf('first');

  expect(await nativeDocuments.find('other', 'demande.pdf')).toBeNull();
});

test('erases the documents of one account only', async () => {
  await writePdf('first');
  const keptUri = await writePdf('second');

  await nativeDocuments.eraseAccount('first');

  expect(await nativeDocuments.find('first', 'demande.pdf')).toBeNull();
  expect(await nativeDocuments.find('second', 'demande.pdf')).toBe(keptUri);
});

test.each([
  ['demande.pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
  ['export.json', { mimeType: 'application/json', UTI: 'public.json' }],
])('shares %s with its type', async (fileName, expectedType) => {
  const uri = await nativeDocuments.write('first', fileName, BYTES);

  await nativeDocuments.share(uri);

  expect(shareAsync).toHaveBeenLastCalledWith(uri, expectedType);
});

test('treats a dismissed print dialog as a success', async () => {
  printAsync.mockRejectedValue(createError('ERR_PRINT_INCOMPLETE'));

  await expect(nativeDocuments.print(await writePdf('first'))).resolves.toBeUndefined();
});

test('reports a failed print job', async () => {
  printAsync.mockRejectedValue(createError('ERR_PRINTING_JOB_FAILED'));

  await expect(nativeDocuments.print(await writePdf('first'))).rejects.toThrow('JOB_FAILED');
});

test('saves a copy in the chosen directory', async () => {
  const directory = pickDirectory('empty');

  expect(await nativeDocuments.save(await writePdf('first'))).toBe('saved');
  expect(await new File(directory, 'demande.pdf').bytes()).toEqual(BYTES);
});

test('numbers a copy rather than overwrite a file of the user', async () => {
  const directory = pickDirectory('occupied');
  new File(directory, 'demande.pdf').write('existing');

  await nativeDocuments.save(await writePdf('first'));

  expect(await new File(directory, 'demande.pdf').text()).toBe('existing');
  expect(await new File(directory, 'demande-2.pdf').bytes()).toEqual(BYTES);
});

test('reports a dismissed directory picker as cancelled', async () => {
  const code = Platform.select({
    ios: 'ERR_FILE_PICKING_CANCELLED',
    android: 'ERR_PICKER_CANCELLED',
  });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createError(code));

  expect(await nativeDocuments.save(await writePdf('first'))).toBe('cancelled');
});

test('gives the renderer an accented name in the form that it can open', () => {
  render(<NativePdfView uri="file:///aper%C3%A7u.pdf" accessibilityLabel="Aperçu" />);

  expect(screen.UNSAFE_getByType(PdfRendererView).props.source).toBe(
    Platform.select({ ios: 'file:///aper%C3%A7u.pdf', android: 'file:///aperçu.pdf' }),
  );
});
