export { pickPicture, type PickOutcome } from './pick-picture';
export { decodeAsStored, decodePicture, pictureImage } from './skia-pictures';
export { svgWorkingCopy } from './svg-picture';
