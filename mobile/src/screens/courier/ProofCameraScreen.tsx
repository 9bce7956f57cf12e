import { type ReactElement, useState } from 'react';
import { Image, StatusBar, StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { useUploadProofPhoto } from '@/hooks/useCourierRun';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CourierScreenProps } from '@/navigation/courierRoutes';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toasts';
import { colors, spacing } from '@/theme';
import { getErrorMessage } from '@/utils/errors';

export function ProofCameraScreen({
  navigation,
  route,
}: CourierScreenProps<'ProofCamera'>): ReactElement {
  const { camera, crashReporter } = usePlatform();
  const isOnline = useIsOnline();
  const uploadPhoto = useUploadProofPhoto(route.params.orderId);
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

  function discardPhoto(): void {
    uploadPhoto.reset();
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
      offlineMessage="You're offline. Reconnect to save this photo."
      footer={
        <>
          {uploadPhoto.error && (
            <Notice tone="error" message={getErrorMessage(uploadPhoto.error)} />
          )}
          <AppButton
            label="Use photo"
            isLoading={uploadPhoto.isPending}
            isDisabled={!isOnline}
            onPress={() =>
              uploadPhoto.mutate(photoUri, { onSuccess: closeScreen })
            }
          />
          <AppButton
            variant="outline"
            label="Retake"
            isDisabled={uploadPhoto.isPending}
            onPress={discardPhoto}
          />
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
