import { type ReactElement, useState } from 'react';
import { Image, StatusBar, StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import {
  useCourierOfflineMessage,
  useCourierQueue,
} from '@/hooks/useCourierQueue';
import type { CourierScreenProps } from '@/navigation/courierRoutes';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toasts';
import { colors, spacing } from '@/theme';
import { reportUnexpectedError } from '@/utils/errors';

export function ProofCameraScreen({
  navigation,
  route,
}: CourierScreenProps<'ProofCamera'>): ReactElement {
  const { camera, crashReporter } = usePlatform();
  const queue = useCourierQueue();
  const offlineMessage = useCourierOfflineMessage();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [photoUri, setPhotoUri] = useState<string>();

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleCameraError(error: Error): void {
    crashReporter.recordError(error);
    showToast({
      tone: 'error',
      message: "The camera didn't work. Please try again.",
    });
    closeScreen();
  }

  async function savePhoto(uri: string): Promise<void> {
    const { orderId, orderCode } = route.params;
    try {
      await queue.enqueuePhoto({ id: orderId, code: orderCode }, uri);
      closeScreen();
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      setHasSaveFailed(true);
    }
  }

  function discardPhoto(): void {
    setHasSaveFailed(false);
    setPhotoUri(undefined);
  }

  if (!photoUri) {
    return (
      <>
        <StatusBar barStyle="light-content" />
        <camera.CaptureView
          onCapture={setPhotoUri}
          onCancel={closeScreen}
          onError={handleCameraError}
        />
      </>
    );
  }
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader title="Is the meal easy to spot?" onBack={closeScreen} />
      }
      offlineMessage={offlineMessage}
      footer={
        <>
          {hasSaveFailed && (
            <Notice
              tone="error"
              message="We couldn't save the photo. Free up some space on this phone and try again."
            />
          )}
          <AppButton label="Use photo" onPress={() => savePhoto(photoUri)} />
          <AppButton variant="outline" label="Retake" onPress={discardPhoto} />
        </>
      }>
      <Image
        accessible
        aria-label="Photo preview"
        source={{ uri: photoUri }}
        resizeMode="contain"
        style={styles.preview}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, marginBottom: spacing.sm, backgroundColor: colors.black },
});
