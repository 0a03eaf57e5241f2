import { useEffect, useRef, useState } from 'react';

import { convertPhotoToCapture } from '@/domain/capture/captureResult';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/store/selectors';
import type { PhotoContent, PhotoReader } from '@/types/services/photoReader';
import type { VoucherCapture } from '@/types/voucherCapture';

/** `unavailable`: no photo was obtained. `unreadable`: the photo gave no field. */
type ReadingState =
  | { step: 'idle' | 'camera' | 'unavailable' | 'unreadable' }
  | { step: 'reading'; photoUri: string };

function deletePhotos(photoReader: PhotoReader): void {
  // Each call deletes all photos, so the next one retries a failure.
  photoReader.deleteTemporaryPhotos().catch(() => undefined);
}

/** Runs one request at a time, and deletes the photo however the request ends. */
export function usePhotoReading(onCapture: (capture: VoucherCapture) => void) {
  const { photoReader, hapticFeedback } = useServices();
  const today = useAppSelector(selectToday);
  const [state, setState] = useState<ReadingState>({ step: 'idle' });
  // Native calls cannot be aborted: a request is cancelled when this ref stops holding its token.
  const activeRequestRef = useRef<symbol | null>(null);

  useEffect(
    () => () => {
      activeRequestRef.current = null;
      deletePhotos(photoReader);
    },
    [photoReader],
  );

  function applyContent(content: PhotoContent | null) {
    const capture = content && convertPhotoToCapture(content, today);
    if (!capture) {
      setState({ step: 'unreadable' });
      return;
    }
    hapticFeedback.signalSuccess();
    setState({ step: 'idle' });
    onCapture(capture);
  }

  async function runRequest(request: symbol, obtainPhoto: () => Promise<string | null>) {
    const photoUri = await obtainPhoto();
    if (photoUri === null || activeRequestRef.current !== request) return;
    setState({ step: 'reading', photoUri });
    const content = await photoReader.readPhoto(photoUri).catch(() => null);
    if (activeRequestRef.current === request) applyContent(content);
  }

  /** `obtainPhoto` returns the URI of a temporary file, or null when the user cancels. */
  function startReading(obtainPhoto: () => Promise<string | null>) {
    if (activeRequestRef.current) return;
    const request = Symbol('photoRequest');
    activeRequestRef.current = request;
    runRequest(request, obtainPhoto)
      .catch(() => {
        if (activeRequestRef.current === request) setState({ step: 'unavailable' });
      })
      .finally(() => {
        if (activeRequestRef.current === request) activeRequestRef.current = null;
        // A newer request still needs its photo, and deletes this one too when it ends.
        if (!activeRequestRef.current) deletePhotos(photoReader);
      });
  }

  function cancelReading() {
    activeRequestRef.current = null;
    setState({ step: 'idle' });
    deletePhotos(photoReader);
  }

  return { state, startReading, cancelReading, showCamera: () => setState({ step: 'camera' }) };
}
