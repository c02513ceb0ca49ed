/** Keeps reply photos on the device, outside backups. Persist file names, never URIs. */
export interface Photos {
  /**
   * Opens the system picker, which needs no permission, and returns temporary URIs for `store`.
   * The list is empty when the user cancels.
   */
  pickFromLibrary(): Promise<string[]>;
  /** Re-encodes the image without EXIF, deletes `temporaryUri` and returns the new file name. */
  store(temporaryUri: string): Promise<string>;
  getUri(fileName: string): string;
  /** Does nothing when the file is missing. */
  delete(fileName: string): Promise<void>;
}
