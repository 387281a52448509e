export type FileSource = 'camera' | 'photoLibrary' | 'pdf';

export interface PickedFile {
  /** A copy in the cache directory, which the caller deletes. */
  path: string;
  fileName: string;
}

export interface FilePicker {
  /**
   * Resolves at most `maxFileCount` files, and none when the user cancels.
   * The camera can reject with `permissionDenied` or `unavailable`.
   */
  pickFiles(source: FileSource, maxFileCount: number): Promise<PickedFile[]>;
}

/** An upright JPEG without metadata, in the cache directory, which the caller deletes. */
export interface ImageFile {
  path: string;
  width: number;
  height: number;
}

export interface ResizeOptions {
  /** In pixels. A smaller image is not enlarged. */
  maxEdgeLength: number;
  /** From 1 to 100. */
  jpegQuality: number;
}

export interface ImageResizer {
  /** Rejects with `unsupportedFile`. */
  resizeImage(imagePath: string, options: ResizeOptions): Promise<ImageFile>;
}

export interface PdfPageRenderer {
  /** Renders the zero-based page at 2,400 px on its long edge. Rejects with `unsupportedFile`. */
  renderPage(pdfPath: string, pageIndex: number): Promise<ImageFile>;
}

/** In pixels, from the top left corner of the image. */
export interface BoundingBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface RecognizedWord {
  text: string;
  box: BoundingBox;
}

export interface RecognizedLine extends RecognizedWord {
  words: RecognizedWord[];
}

export interface TextRecognizer {
  /** Resolves no lines for an image without text. */
  recognizeText(imagePath: string): Promise<RecognizedLine[]>;
}

export interface BarcodeReader {
  /** Resolves the raw payload of each PDF417 barcode in the image. */
  readBarcodes(imagePath: string): Promise<string[]>;
}
