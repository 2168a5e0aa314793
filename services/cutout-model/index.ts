export { CutoutModelHost } from './host';
export { cutoutModel } from './run-model';
