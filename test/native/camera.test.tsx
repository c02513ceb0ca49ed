import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { nativeCamera } from '../../src/adapters/camera/nativeCamera';

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the %s permission state', async (expectedState, response) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);

  expect(await nativeCamera.getPermission()).toBe(expectedState);
});

test('returns the URI of a picture', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///1.jpg' });
  const ref = createRef();
  render(<nativeCamera.Preview ref={ref} />);

  expect(await ref.current.takePicture()).toBe('file:///1.jpg');
});
