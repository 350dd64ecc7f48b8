export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  /** The content, in a form that can be a request body. */
  read(): Promise<Blob>;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface Files {
  /** Lets the person choose a CSV file; null if they back out. */
  pickCsv(): Promise<PickedFile | null>;
  /** Streams a download to a private file and offers it on the share sheet. Rejects unless 200. */
  downloadAndShare(download: Download): Promise<void>;
  /** Removes the private copies that sharing left behind. */
  clear(): Promise<void>;
}
