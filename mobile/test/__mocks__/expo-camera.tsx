import { createPermissionHook } from 'expo';
import { View } from 'react-native';

export const cameraPermission = { granted: true, canAskAgain: true };

const read = async () => ({ ...cameraPermission });
export const useCameraPermissions = createPermissionHook({
  getMethod: read,
  requestMethod: read,
});

export const CameraView = (props) => <View testID="camera" {...props} />;
