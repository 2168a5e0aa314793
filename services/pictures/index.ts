export { pickPicture, type PickOutcome } from './pick-picture';
export { decodePicture, pictureImage } from './skia-pictures';
