import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/base/AppPressable';
import { AppText } from '@/components/base/AppText';
import { IconCircle } from '@/components/base/IconCircle';
import { AppButton } from '@/components/forms/AppButton';
import { ProofPhoto } from '@/components/tracking/ProofPhoto';
import { usePermissionGuard } from '@/hooks/usePermission';
import { colors, radii, spacing } from '@/theme';
import { PermissionSheet } from './PermissionSheet';

interface ProofPhotoPanelProps {
  photoUrl: string | null;
  /** Called only when the camera permission is granted. */
  onOpenCamera: () => void;
}

export function ProofPhotoPanel({
  photoUrl,
  onOpenCamera,
}: ProofPhotoPanelProps): ReactElement {
  const cameraGuard = usePermissionGuard('camera', onOpenCamera);
  return (
    <View>
      {photoUrl ? (
        <>
          <ProofPhoto url={photoUrl} style={styles.photo} />
          <AppButton
            variant="text"
            icon="camera"
            label="Retake photo"
            onPress={cameraGuard.runAction}
          />
        </>
      ) : (
        <AppPressable
          onPress={() => void cameraGuard.runAction()}
          style={styles.placeholder}>
          <IconCircle icon="camera" size={48} />
          <AppText variant="bodyStrong">Take photo</AppText>
          <AppText variant="caption" color="textSecondary" align="center">
            Needed before you can mark it delivered
          </AppText>
        </AppPressable>
      )}
      <PermissionSheet guard={cameraGuard} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 9 / 8, borderRadius: radii.card },
  placeholder: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radii.card,
  },
});
