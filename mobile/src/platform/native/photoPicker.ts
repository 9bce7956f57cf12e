import { launchImageLibrary } from 'react-native-image-picker';

const MAX_EDGE_PIXELS = 2048;

export async function pickPhoto(): Promise<string | null> {
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    // Converts HEIC, which the server cannot decode, to JPEG.
    assetRepresentationMode: 'compatible',
    maxWidth: MAX_EDGE_PIXELS,
    maxHeight: MAX_EDGE_PIXELS,
    quality: 0.9,
  });
  if (errorCode) {
    throw new Error(`launchImageLibrary failed: ${errorMessage ?? errorCode}`);
  }
  return assets?.[0]?.uri ?? null;
}
