import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { IconButton } from '@/components/base/IconButton';
import { colors, spacing } from '@/theme';
import type { CameraCaptureProps, Unsubscribe } from '../types';

const SHUTTER_SIZE = 72;

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function CameraCaptureView({
  onCapture,
  onCancel,
  onError,
}: CameraCaptureProps): ReactElement {
  const appState = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState,
  );
  const [isRunning, setIsRunning] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const photoOutput = usePhotoOutput({
    // The default container on iOS is HEIC.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
    quality: 0.8,
  });

  function capturePhoto(): void {
    setIsCapturing(true);
    photoOutput
      .capturePhotoToFile({}, {})
      .finally(() => setIsCapturing(false))
      .then(({ filePath }) => onCapture(`file://${filePath}`), onError);
  }

  return (
    <View style={styles.container}>
      <Camera
        device="back"
        isActive={appState !== 'background'}
        outputs={[photoOutput]}
        enableNativeTapToFocusGesture
        onStarted={() => setIsRunning(true)}
        onStopped={() => setIsRunning(false)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <SafeAreaView style={styles.controls}>
        <IconButton
          icon="x"
          label="Close camera"
          color="white"
          isDisabled={isCapturing}
          onPress={onCancel}
          style={styles.closeButton}
        />
        <IconButton
          icon="camera"
          label="Capture photo"
          size={32}
          isDisabled={!isRunning || isCapturing}
          onPress={capturePhoto}
          style={styles.shutterButton}
        />
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.black },
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  closeButton: { alignSelf: 'flex-start', backgroundColor: colors.backdrop },
  shutterButton: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    marginBottom: spacing.md,
    backgroundColor: colors.white,
  },
});
