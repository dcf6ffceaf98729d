const DETECTION_REPOSITORY = 'PaddlePaddle/PP-OCRv6_small_det_onnx';
const RECOGNITION_REPOSITORY = 'PaddlePaddle/PP-OCRv6_small_rec_onnx';

/**
 * PaddlePaddle's own ONNX exports on ModelScope (Apache-2.0). `saveAs` is
 * relative to the model directory, and `key` names that path in the model set.
 */
export const OCR_FILES = [
  {
    key: 'detectionPath',
    repository: DETECTION_REPOSITORY,
    path: 'inference.onnx',
    saveAs: 'ocr/detection.onnx',
    megabytes: 9.9,
  },
  {
    key: 'recognitionPath',
    repository: RECOGNITION_REPOSITORY,
    path: 'inference.onnx',
    saveAs: 'ocr/recognition.onnx',
    megabytes: 21.2,
  },
  {
    key: 'charactersPath',
    repository: RECOGNITION_REPOSITORY,
    path: 'inference.yml',
    saveAs: 'ocr/recognition.yml',
    megabytes: 0.2,
  },
];
