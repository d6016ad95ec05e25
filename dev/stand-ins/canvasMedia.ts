import { convertBlobToBytes } from './browserFileStore';

const FRAMES_PER_SECOND = 10;

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

export function createSvgUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export function drawToCanvas(source: CanvasImageSource, width: number, height: number) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(source, 0, 0, width, height);
  return canvas;
}

/** Synchronous, because toBlob waits for idle time and takes seconds on a busy page. */
export function encodeJpeg(canvas: HTMLCanvasElement, quality = 0.85): Uint8Array {
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', quality).split(',');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export async function renderSvgToCanvas(svg: string): Promise<HTMLCanvasElement> {
  const image = await loadImage(createSvgUri(svg));
  return drawToCanvas(image, image.width, image.height);
}

/** Records a slow zoom into picture as WebM without an audio track, until stopSignal aborts. */
export async function recordCanvas(
  picture: HTMLCanvasElement,
  stopSignal: AbortSignal,
): Promise<Uint8Array> {
  const canvas = drawToCanvas(picture, picture.width / 2, picture.height / 2);
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
  let margin = 0;
  const frameInterval = setInterval(() => {
    margin += 0.5;
    const { width, height } = canvas;
    canvas
      .getContext('2d')
      ?.drawImage(picture, -margin, -margin, width + 2 * margin, height + 2 * margin);
  }, 1000 / FRAMES_PER_SECOND);

  const recording = await new Promise<Blob>((resolve) => {
    const chunks: Blob[] = [];
    let isStopRequested = stopSignal.aborted;
    stopSignal.addEventListener('abort', () => (isStopRequested = true));
    // Stopping before the first encoded frame would produce a file that cannot be played.
    recorder.ondataavailable = ({ data }) => {
      chunks.push(data);
      if (isStopRequested && new Blob(chunks).size > 1000 && recorder.state === 'recording') {
        recorder.stop();
      }
    };
    recorder.onstop = () => resolve(new Blob(chunks));
    recorder.start(1000 / FRAMES_PER_SECOND);
  });
  clearInterval(frameInterval);
  return convertBlobToBytes(recording);
}
