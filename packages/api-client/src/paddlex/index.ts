export { createPaddlexRecognizer, type PaddlexRecognizerOptions } from './paddlex.api';
