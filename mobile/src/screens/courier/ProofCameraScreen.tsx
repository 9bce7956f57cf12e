import { type ReactElement, useState } from 'react';
import { StatusBar } from 'react-native';
import { EmptyView } from '@/components/feedback/EmptyView';
import { StackScreenLayout } from '@/components/layout/StackScreenLayout';
import { useCourierQueue } from '@/hooks/useCourierQueue';
import type { CourierScreenProps } from '@/navigation/courierRoutes';
import { usePlatform } from '@/platform/PlatformContext';
import { reportUnexpectedError } from '@/utils/errors';

const FAILURE_TEXTS = {
  camera: {
    title: "The camera didn't work",
    message:
      'Close any other app that uses it. If it keeps failing, restart your phone. Your run is saved.',
  },
  storage: {
    title: "We couldn't save the photo",
    message: 'Free up some space on this phone, then take it again.',
  },
};

type Failure = keyof typeof FAILURE_TEXTS;

/** Stores the photo of `params.order` and returns to Delivery, which shows it. */
export function ProofCameraScreen({
  navigation,
  route: { params },
}: CourierScreenProps<'ProofCamera'>): ReactElement {
  const { camera, crashReporter } = usePlatform();
  const queue = useCourierQueue();
  const [failure, setFailure] = useState<Failure>();

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleError(error: unknown, cause: Failure): void {
    reportUnexpectedError(crashReporter, error);
    setFailure(cause);
  }

  function savePhoto(photoUri: string): void {
    queue
      .enqueuePhoto(params.order, photoUri)
      .then(closeScreen, (error: unknown) => handleError(error, 'storage'));
  }

  if (failure) {
    return (
      <StackScreenLayout
        title="Delivery photo"
        offlineMessage="Offline. The camera works without a connection.">
        <EmptyView
          icon="camera-off"
          {...FAILURE_TEXTS[failure]}
          action={{ label: 'Try again', onPress: () => setFailure(undefined) }}
        />
      </StackScreenLayout>
    );
  }
  return (
    <>
      <StatusBar barStyle="light-content" />
      <camera.CaptureView
        onCapture={savePhoto}
        onCancel={closeScreen}
        onError={error => handleError(error, 'camera')}
      />
    </>
  );
}
