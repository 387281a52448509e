export { createTextRecognizer } from './createTextRecognizer';
