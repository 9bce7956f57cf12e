import { LIMITS } from '@noonplate/contracts/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { DishPhoto } from '@/components/dish/DishPhoto';
import { AppButton } from '@/components/forms/AppButton';
import { FieldError } from '@/components/forms/FieldError';
import type { DishPhotoMutation } from '@/hooks/useDishPhotoUpload';
import { useIsOnline } from '@/hooks/useIsOnline';
import { radii, spacing } from '@/theme';
import { getErrorMessage, hasErrorCode } from '@/utils/errors';

interface PhotoFieldProps {
  photoUrl: string | null;
  upload: DishPhotoMutation;
  onRemove: () => void;
}

function getUploadErrorMessage(error: Error): string {
  return hasErrorCode(error, 'invalid_image', 'payload_too_large')
    ? `We couldn't use that file. Choose a JPEG or PNG photo under ${LIMITS.photoBytes / 1024 ** 2} MB.`
    : getErrorMessage(error);
}

export function PhotoField({
  photoUrl,
  upload,
  onRemove,
}: PhotoFieldProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <View style={styles.row}>
        <DishPhoto url={photoUrl} style={styles.photo} />
        <View style={styles.actions}>
          <AppButton
            variant="outline"
            label={photoUrl ? 'Change photo' : 'Add photo'}
            isLoading={upload.isPending}
            isDisabled={!isOnline}
            onPress={() => upload.mutate()}
          />
          {photoUrl ? (
            <AppButton
              variant="text"
              label="Remove photo"
              isDisabled={upload.isPending}
              onPress={onRemove}
            />
          ) : (
            <AppText variant="caption" color="textSecondary" align="center">
              Keep the plate in the center.
            </AppText>
          )}
        </View>
      </View>
      {upload.error && (
        <FieldError message={getUploadErrorMessage(upload.error)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  photo: { width: '38%', height: 104, borderRadius: radii.card },
  actions: { flex: 1, gap: spacing.xs },
});
