import type { Camera } from '../src/domain/camera';

/** Centred on parcel 33063000AB0123 of the dev server's data. */
export const BORDEAUX_CAMERA: Camera = { center: [-0.5792, 44.8378], zoom: 18 };
