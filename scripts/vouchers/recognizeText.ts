import { execFileSync } from 'node:child_process';

// One block of text and Sauvola's local threshold, which suits unevenly lit photos.
const TESSERACT_OPTIONS = ['-l', 'pol', '--psm', '6', '-c', 'thresholding_method=2'];

/** Requires the `tesseract` executable and its Polish model. */
export function recognizeText(image: Uint8Array): string[] {
  try {
    return execFileSync('tesseract', ['stdin', 'stdout', ...TESSERACT_OPTIONS], {
      input: image,
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, OMP_THREAD_LIMIT: '1' },
    }).split('\n');
  } catch (cause) {
    throw new Error('`tesseract -l pol` failed. On Debian, install tesseract-ocr-pol.', { cause });
  }
}
