import { z } from 'zod';

import { useAdapters } from '../adapters';
import { createAccountStore } from './accountStore';

const replyPhotoSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  parcelId: z.string(),
  /** Not a URI: on iOS the app's directory moves at each update. */
  fileName: z.string(),
  takenAt: z.string(),
});

export type ReplyPhoto = z.infer<typeof replyPhotoSchema>;

/** The index of the account's photo files, oldest first. They are never uploaded. */
export const useReplyPhotoStore = createAccountStore({
  name: 'replyPhotos',
  version: 1,
  schema: z.object({ photos: z.array(replyPhotoSchema) }),
  initialData: { photos: [] },
  createActions: (set, get) => ({
    addPhoto: (photo: ReplyPhoto) => set({ photos: [...get().photos, photo] }),
    removePhoto: (id: string) => set({ photos: get().photos.filter((photo) => photo.id !== id) }),
  }),
});

export function useParcelPhotos(parcelId: string): ReplyPhoto[] {
  const photos = useReplyPhotoStore((state) => state.photos);
  return photos.filter((photo) => photo.parcelId === parcelId);
}

/** Returns a function that deletes a photo's file, then its index entry. */
export function useDeleteReplyPhoto() {
  const { photos } = useAdapters();
  return async (photo: ReplyPhoto) => {
    await photos.delete(photo.fileName);
    useReplyPhotoStore.getState().removePhoto(photo.id);
  };
}

/** Returns a function that deletes every photo of the signed-in account. */
export function useEraseReplyPhotos() {
  const deletePhoto = useDeleteReplyPhoto();
  return async () => {
    await Promise.all(useReplyPhotoStore.getState().photos.map(deletePhoto));
  };
}
