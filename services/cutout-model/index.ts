export { CutoutModelHost } from './host';
export { askModel, warmModels } from './run-model';
