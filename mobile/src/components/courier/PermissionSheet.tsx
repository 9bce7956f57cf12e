import type { ReactElement } from 'react';
import { AppText } from '@/components/base/AppText';
import { Notice } from '@/components/feedback/Notice';
import { AppButton } from '@/components/forms/AppButton';
import { ModalSheet } from '@/components/modals/ModalSheet';
import type { PermissionGuard } from '@/hooks/usePermission';
import { usePlatform } from '@/platform/PlatformContext';

const PERMISSION_TEXTS = {
  location: {
    title: 'Turn on location to deliver',
    purpose:
      'Customers follow their meal on a map. Your location is shared only while a delivery is on the way.',
    instructions:
      'In Settings, let Noonplate use your precise location. Then come back and try again.',
  },
  camera: {
    title: 'Allow camera access',
    purpose: 'Every delivery needs a photo that shows where you left the meal.',
    instructions:
      "Try again and choose Allow. If your phone doesn't ask, turn on Camera for Noonplate in Settings.",
  },
};

export function PermissionSheet({
  guard,
}: {
  guard: PermissionGuard;
}): ReactElement {
  const { openSystemSettings } = usePlatform();
  const { title, purpose, instructions } = PERMISSION_TEXTS[guard.name];
  return (
    <ModalSheet
      isVisible={guard.isRefused}
      title={title}
      onClose={guard.dismissRefusal}
      footer={
        <>
          <AppButton label="Open Settings" onPress={openSystemSettings} />
          <AppButton
            variant="outline"
            label="Try again"
            onPress={guard.runAction}
          />
        </>
      }>
      <AppText color="textSecondary">{purpose}</AppText>
      <Notice tone="warning" icon="settings" message={instructions} />
    </ModalSheet>
  );
}
