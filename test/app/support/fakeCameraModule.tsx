import {View} from 'react-native';

const permission = {granted: true};
const getPermission = async () => permission;

/** Replaces expo-camera. A test scans by calling this view's `onBarcodeScanned`. */
export function CameraView(props) {
  return <View testID="camera" {...props} />;
}

export function useCameraPermissions() {
  return [permission, getPermission, getPermission];
}
