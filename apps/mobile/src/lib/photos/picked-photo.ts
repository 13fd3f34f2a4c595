import type { PhotoSource } from '@landslide/domain';

/** A photo as the camera or the library gave it: any size, any way up, perhaps with its position inside. */
export interface PickedPhoto {
  uri: string;
  source: PhotoSource;
  /** When a library photo was taken, if the library knows. */
  takenAt: string | null;
}
