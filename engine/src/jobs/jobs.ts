// Everything that the app and the command ask of the engine. Requests and results are plain data.
// They are only named here, so that a bundle takes no more than the jobs that it calls.
export { digitizePicture as digitize } from '../digitize/digitize-picture';
export { findSubject as subject } from '../digitize/subject/subject';
export { checkFont, describeFont } from '../digitize/text/describe-font';
export { previewText } from '../digitize/text/preview-text';
export { digitizeText } from '../digitize/text/set-text';
export { prepareSvg as svg } from '../formats/pictures/prepare-svg';
export { writeSheet as sheet } from '../formats/sheet/write-sheet';
export { openZip as unzip } from '../formats/zip/open-zip';
export { adviseThreads as advise } from '../sew/advise-threads';
export { composeDesign as compose } from '../sew/compose/compose-design';
export { describePart as describe, pickPart as pick, unsewnParts as unsewn } from '../sew/inspect';
export { read } from './read';
export { sew } from './sew';
export { write } from './write';
