export { decodePicture as default } from './decode-picture'
