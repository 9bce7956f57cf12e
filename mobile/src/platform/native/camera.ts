import { VisionCamera } from 'react-native-vision-camera';
import type { Camera, PermissionStatus } from '../types';
import { CameraCaptureView } from './CameraCaptureView';

// After a refusal that Android allows the app to repeat, the status is still `not-determined`.
const PERMISSION_BY_STATUS: Record<
  typeof VisionCamera.cameraPermissionStatus,
  PermissionStatus
> = {
  authorized: 'granted',
  'not-determined': 'denied',
  denied: 'blocked',
  restricted: 'blocked',
};

export const camera: Camera = {
  requestPermission: async () => {
    // Resolves without a prompt when the permission is already granted or blocked.
    await VisionCamera.requestCameraPermission();
    return PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus];
  },
  CaptureView: CameraCaptureView,
};
