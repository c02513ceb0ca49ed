import type { photos as french } from '../fr/photos';

export const photos: typeof french = {
  add: 'Add reply photo',
  addHint: 'The photo stays on this phone.',
  pick: 'Choose from the library',
  sectionTitle: 'Reply photos',
  photoLabel: 'Photo {{number}}, added on {{date}}',
  saveFailed: 'A photo could not be saved. Check the free space, then try again.',
  replies: {
    title: 'Replies',
    empty: 'No reply for this parcel',
    emptyHints: {
      sent: 'The office replies to you directly. Photograph its reply to file it with the parcel.',
      unsent: 'Your request has not left yet. Open it to see the next step.',
      none: 'Request the extract that names the owner. You will file the photo of the reply here.',
    },
    request: 'Request owner extract',
    privacy:
      'These photos are never sent or backed up online. Keep the original: they will not move to another phone.',
  },
  camera: {
    title: 'Reply photo',
    hint: 'Lay the page flat and frame all of it.',
    saved_one: '{{count}} photo saved. Another page?',
    saved_other: '{{count}} photos saved. Another page?',
    capture: 'Take the photo',
    done: 'Done',
    torchOn: 'Turn the light on',
    torchOff: 'Turn the light off',
    allow: 'Allow the camera',
    settings: 'Open settings',
    denied: {
      title: 'Lopin needs the camera',
      message: 'It is only used to photograph the reply, which stays on this phone.',
    },
    blocked: {
      title: 'The camera is turned off',
      message: 'Allow it in your phone’s settings, or choose a photo that you already have.',
    },
    unavailable: {
      title: 'The camera will not start',
      message: 'Another app may be using it. You can choose a photo that you already have.',
    },
  },
  viewer: {
    title: 'Photo {{number}} of {{total}}',
    caption: 'Added on {{date}}\nOn this phone only',
    previous: 'Previous photo',
    next: 'Next photo',
    delete: 'Delete the photo',
    deleteTitle: 'Delete this photo?',
    deleteMessage: 'Lopin has no copy of it: you will not be able to get it back here.',
    confirmDelete: 'Delete',
    deleted: 'Photo deleted.',
    deleteFailed: 'The photo could not be deleted. Try again.',
  },
};
