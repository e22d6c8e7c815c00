import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createCameraService } from './camera';

jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  return {
    CameraView: class MockCameraView extends Component {
      render() {
        return null;
      }
    },
  };
});

function renderPreview() {
  const { Preview } = createCameraService(jest.fn());
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(<Preview {...callbacks} />);
  return { ...callbacks, cameraProps: screen.UNSAFE_getByType(CameraView).props };
}

describe('camera.Preview', () => {
  it('runs muted in picture mode, without the shutter animation', () => {
    const { cameraProps } = renderPreview();

    expect(cameraProps).toMatchObject({ mode: 'picture', mute: true, animateShutter: false });
  });

  it('offers no capture before the camera is ready', () => {
    const { onReady } = renderPreview();

    expect(onReady).not.toHaveBeenCalled();
  });

  it('reports readiness once when the camera reopens', () => {
    const { cameraProps, onReady } = renderPreview();

    cameraProps.onCameraReady();
    cameraProps.onCameraReady();

    expect(onReady.mock.calls).toEqual([[expect.any(Function)]]);
  });

  it('reports a camera that cannot start', () => {
    const { cameraProps, onError } = renderPreview();

    cameraProps.onMountError({ message: 'in use' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
