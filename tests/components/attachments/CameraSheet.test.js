import { CameraSheet } from '../../../components/attachments/CameraSheet.js';
import { VisualSearchScreen } from '../../../screens/catalogue/VisualSearchScreen.js';
import { nativeFiles } from '../../../services/device/nativeFiles.js';
import { pressButton, renderScreen, renderSheet, screen, waitFor } from '../../helpers/components/index.js';
import { configureCamera } from '../../helpers/phone/camera.js';
import { createFileSystem, deleteFileSystem } from '../../helpers/phone/fileSystem.js';

const renderCameraSheet = () =>
  renderSheet(CameraSheet, {}, { services: { device: { files: nativeFiles } } });

beforeEach(createFileSystem);
afterEach(deleteFileSystem);

test('closes with the last photo after a retake', async () => {
  configureCamera({ bytes: Buffer.alloc(10) });
  const { onClose } = renderCameraSheet();
  await pressButton('Take photo');
  await pressButton('Retake');
  configureCamera({ bytes: Buffer.alloc(20) });
  await pressButton('Take photo');

  await pressButton('Use photo');

  await waitFor(() =>
    expect(onClose).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'image/jpeg', sizeBytes: 20 })),
  );
});

test('shows the discard confirmation when it is closed with a photo', async () => {
  configureCamera({ bytes: Buffer.alloc(10) });
  renderCameraSheet();
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Use photo' });

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

describe.each([
  ['CameraSheet', renderCameraSheet],
  ['VisualSearchScreen', () => renderScreen(VisualSearchScreen)],
])('%s with a denied permission', (componentName, renderCamera) => {
  test('offers Allow camera beside Open Settings when canAskAgain is true', async () => {
    configureCamera({ status: 'denied', canAskAgain: true });
    renderCamera();
    await screen.findByRole('button', { name: 'Open Settings' });

    await pressButton('Allow camera');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('offers only Open Settings when canAskAgain is false', async () => {
    configureCamera({ status: 'denied', canAskAgain: false });

    renderCamera();

    await screen.findByRole('button', { name: 'Open Settings' });
    expect(screen.queryByRole('button', { name: 'Allow camera' })).not.toBeOnTheScreen();
  });
});
