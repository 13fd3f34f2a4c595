import { useState } from 'react';
import { CameraScreen } from './camera-screen';
import type { CaptureProblem, CaptureRequest } from './capture-types';
import { useLibrary } from './use-library';
import { mayUseCamera } from './viewfinder';

/** The camera and the photo library for a form, which renders `overlay` and explains `problems`. */
export function usePhotoCapture(request: CaptureRequest) {
  const [camera, setCamera] = useState<'closed' | 'open' | CaptureProblem>('closed');
  const [libraryProblem, setLibraryProblem] = useState<CaptureProblem | null>(null);
  const library = useLibrary({ ...request, onProblem: setLibraryProblem });

  return {
    openCamera: () => {
      if (request.room < 1) return;
      void mayUseCamera().then(
        (allowed) => setCamera(allowed ? 'open' : 'denied'),
        () => setCamera('unavailable'),
      );
    },
    openLibrary: () => {
      if (request.room < 1) return;
      setLibraryProblem(null);
      library.open();
    },
    problems: { camera: camera === 'closed' || camera === 'open' ? null : camera, library: libraryProblem },
    overlay:
      camera === 'open' ? (
        <CameraScreen {...request} onClose={() => setCamera('closed')} onProblem={setCamera} />
      ) : (
        library.overlay
      ),
  };
}
