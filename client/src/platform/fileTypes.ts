export interface PickedFile {
  name: string;
  /** In bytes. Check it before reading, so that a huge file is refused at once. */
  size: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: "text/csv" | "application/json";
  text: string;
}

export interface Files {
  /** Asks for one file of any type, because phones label a CSV in many ways. Null if cancelled. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet on a phone, and downloads in a browser. Rejects if it cannot. */
  saveTextFile: (file: TextFile) => Promise<void>;
}
