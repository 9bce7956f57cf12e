import { launchImageLibrary } from 'react-native-image-picker';
import { pickPhoto } from './photoPicker';

test('pickPhoto requests the JPEG representation and returns its URI', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/dish.jpg' }],
  });

  expect(await pickPhoto()).toBe('file:///cache/dish.jpg');
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
    }),
  );
});

test('pickPhoto returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickPhoto()).toBeNull();
});

test('pickPhoto rejects when the response has an errorCode', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(pickPhoto()).rejects.toThrow(
    'launchImageLibrary failed: permission',
  );
});
