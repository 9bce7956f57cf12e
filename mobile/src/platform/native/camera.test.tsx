import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { camera } from './camera';

function renderCaptureView(capturePhotoToFile = jest.fn()) {
  const props = {
    onCapture: jest.fn(),
    onCancel: jest.fn(),
    onError: jest.fn(),
  };
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  render(<camera.CaptureView {...props} />);
  return props;
}

const startSession = () => act(() => Camera.mock.lastCall[0].onStarted());
const getShutterButton = () =>
  screen.getByRole('button', { name: 'Capture photo' });
const pressShutterButton = () =>
  act(async () => fireEvent.press(getShutterButton()));

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'denied'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
])(
  'requestPermission maps the resulting status %s to %s',
  async (status, expectedPermission) => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockImplementationOnce(async () => {
      VisionCamera.cameraPermissionStatus = status;
    });

    expect(await camera.requestPermission()).toBe(expectedPermission);
  },
);

test('CaptureView returns the file URI of a JPEG', async () => {
  const { onCapture } = renderCaptureView(async () => ({
    filePath: '/cache/photo.jpg',
  }));
  startSession();
  await pressShutterButton();

  expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
  expect(onCapture).toHaveBeenCalledWith('file:///cache/photo.jpg');
});

test('CaptureView disables the shutter before the session starts and during a capture', async () => {
  renderCaptureView(() => new Promise(() => undefined));
  expect(getShutterButton()).toBeDisabled();

  startSession();
  expect(getShutterButton()).toBeEnabled();

  await pressShutterButton();
  expect(getShutterButton()).toBeDisabled();
});

test('CaptureView reports a failed capture and allows a retry', async () => {
  const error = new Error('storage full');
  const { onCapture, onError } = renderCaptureView(() => Promise.reject(error));
  startSession();
  await pressShutterButton();

  expect(onError).toHaveBeenCalledWith(error);
  expect(onCapture).not.toHaveBeenCalled();
  expect(getShutterButton()).toBeEnabled();
});

test('CaptureView can be closed when the session never starts', () => {
  const { onCancel } = renderCaptureView();
  fireEvent.press(screen.getByRole('button', { name: 'Close camera' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
