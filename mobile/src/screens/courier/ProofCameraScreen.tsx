import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import type { CourierScreenProps } from '@/navigation/courierRoutes';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toasts';
import { reportUnexpectedError } from '@/utils/errors';

/** Stores the photo of `params.order` and returns to Delivery, which shows it. */
export function ProofCameraScreen({
  navigation,
  route: { params },
}: CourierScreenProps<'ProofCamera'>): ReactElement {
  const { camera, crashReporter } = usePlatform();
  const queue = useCourierQueue();

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleError(error: unknown, message: string): void {
    reportUnexpectedError(crashReporter, error);
    showToast({ tone: 'error', message });
    closeScreen();
  }

  function savePhoto(photoUri: string): void {
    queue
      .enqueuePhoto(params.order, photoUri)
      .then(closeScreen, (error: unknown) =>
        handleError(
          error,
          "We couldn't save the photo. Free up some space on this phone and try again.",
        ),
      );
  }

  return (
    <>
      <StatusBar barStyle="light-content" />
      <camera.CaptureView
        onCapture={savePhoto}
        onCancel={closeScreen}
        onError={error =>
          handleError(error, "The camera didn't work. Please try again.")
        }
      />
    </>
  );
}
