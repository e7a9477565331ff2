/** The frame of the control that opened the share sheet, in window coordinates. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface SharedFile {
  name: string;
  content: string;
}

interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

export interface BackupFiles {
  /**
   * Opens the share sheet, as a popover at `anchor` on iPad. It resolves the same way whether the
   * user saved the file or cancelled, so the caller cannot announce success.
   */
  shareFile: (file: SharedFile, anchor?: ShareAnchor) => Promise<void>;
  /** Opens the document picker. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
