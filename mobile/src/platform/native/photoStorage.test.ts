import { Dirs, FileSystem } from 'react-native-file-access';
import { photoStorage } from './photoStorage';

beforeEach(() => {
  Dirs.DocumentDir = '/documents';
});

test('savePhoto copies the temporary file to the document directory', async () => {
  await photoStorage.savePhoto('proof.jpg', 'file:///cache/1.jpg');

  expect(FileSystem.cp).toHaveBeenCalledWith(
    'file:///cache/1.jpg',
    '/documents/proof.jpg',
  );
});

test('savePhoto rejects when the copy fails', async () => {
  FileSystem.cp.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(
    photoStorage.savePhoto('proof.jpg', 'file:///cache/1.jpg'),
  ).rejects.toThrow('ENOSPC');
});

test('hasPhoto is true only for an existing file', async () => {
  FileSystem.exists.mockImplementation(
    async path => path === '/documents/proof.jpg',
  );

  expect(await photoStorage.hasPhoto('proof.jpg')).toBe(true);
  expect(await photoStorage.hasPhoto('missing.jpg')).toBe(false);
});

test('getPhotoUri uses the current app container path', () => {
  Dirs.DocumentDir = '/updated/documents';

  expect(photoStorage.getPhotoUri('proof.jpg')).toBe(
    'file:///updated/documents/proof.jpg',
  );
});

test('removePhoto deletes the saved file', async () => {
  await photoStorage.removePhoto('proof.jpg');

  expect(FileSystem.unlink).toHaveBeenCalledWith('/documents/proof.jpg');
});
