import type { CameraView } from 'expo-camera'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { waitForFirstFrame } from './first-frame'
import { openPictureFile } from './picture-file'

const UPLOAD_SIDE = 1280
const UPLOAD_QUALITY = 0.75

export async function takePicture(camera: CameraView | null): Promise<string> {
  if (!camera) throw new Error('The camera is not running.')
  await waitForFirstFrame()
  const photo = await camera.takePictureAsync({
    imageType: 'jpg',
    quality: 0.9,
    shutterSound: false,
  })
  return photo.uri
}

/** Null when the user backs out. */
export async function choosePicture(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' })
  return assets?.[0]?.uri ?? null
}

/** The form that the decoder takes, shrunk because stores have poor signal. */
export async function prepareUpload(uri: string): Promise<FormData> {
  // Measured after loading, since a photo's reported size may ignore its rotation.
  const context = ImageManipulator.manipulate(uri)
  const original = await context.renderAsync()
  const { width, height } = original
  const longSide = width >= height ? { width: UPLOAD_SIDE } : { height: UPLOAD_SIDE }
  const image =
    Math.max(width, height) > UPLOAD_SIDE ? await context.resize(longSide).renderAsync() : original
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: UPLOAD_QUALITY })
  // A full-size bitmap is tens of megabytes that the garbage collector cannot see.
  for (const held of new Set([context, original, image])) held.release()

  const form = new FormData()
  form.append('image', await openPictureFile(saved.uri))
  return form
}
