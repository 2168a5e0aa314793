export { CutoutModelHost } from './host';
export { askModel, cutoutModel } from './run-model';
