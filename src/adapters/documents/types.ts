import type { StyleProp, ViewStyle } from 'react-native';

/** Caches PDF and JSON files per account. The system may purge them. */
export interface Documents {
  /**
   * Creates or replaces a file and returns its URI. `fileName` ends in `.pdf` or `.json`, and is
   * the name that the user sees when sharing or saving.
   */
  write(accountId: string, fileName: string, bytes: Uint8Array): Promise<string>;
  /** Returns the URI of a file written earlier, or null. */
  find(accountId: string, fileName: string): Promise<string | null>;
  /** Opens the print dialog. Dismissing it is not an error. */
  print(uri: string): Promise<void>;
  /** Opens the share sheet. Dismissing it is not an error. */
  share(uri: string): Promise<void>;
  /** Copies the file to a directory that the user chooses. */
  save(uri: string): Promise<'saved' | 'cancelled'>;
  eraseAccount(accountId: string): Promise<void>;
}

/** The view scrolls and zooms by itself, so it needs a bounded height and no enclosing ScrollView. */
export interface PdfViewProps {
  /** A URI from `Documents`. The view reloads only when it changes. */
  uri: string;
  accessibilityLabel: string;
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}
