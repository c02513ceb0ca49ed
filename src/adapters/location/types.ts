export type LocationResult =
  | { status: 'granted'; latitude: number; longitude: number }
  | { status: 'denied' }
  /** Permission is granted, but location services are off or no position arrived in time. */
  | { status: 'unavailable' };

export interface Location {
  /** Asks for permission if needed, then reads the position once. Never rejects. */
  getCurrentPosition(): Promise<LocationResult>;
}
