import { useEffect, useImperativeHandle } from 'react'
import { View } from 'react-native'

/** What the device would answer, and what the app last asked of it. */
export const camera = { permission: 'granted', resizedTo: null }

const readPermission = async () => ({
  status: camera.permission,
  granted: camera.permission === 'granted',
})

export const expoCamera = {
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  Camera: {
    getCameraPermissionsAsync: readPermission,
    requestCameraPermissionsAsync: readPermission,
  },
  CameraView: function CameraView({ ref, onCameraReady, ...props }) {
    useEffect(() => onCameraReady(), [onCameraReady])
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///box.jpg' }) }))
    return <View testID="camera" {...props} />
  },
}

const release = () => {}
const photo = {
  width: 3000,
  height: 4000,
  release,
  saveAsync: async () => ({ uri: 'file:///small.jpg' }),
}
const context = {
  release,
  renderAsync: async () => photo,
  resize(size) {
    camera.resizedTo = size
    return context
  },
}

export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => context },
}
