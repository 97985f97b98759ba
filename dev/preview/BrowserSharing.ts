import type { FileContent, SharedFile, Sharing } from '@/services';

/** Records shared links and downloads shared files. */
export class BrowserSharing implements Sharing {
  readonly sharedLinks: { url: string; title: string }[] = [];

  async shareLink(link: { url: string; title: string }): Promise<void> {
    this.sharedLinks.push(link);
    console.info(`Shared "${link.title}": ${link.url}`);
  }

  async shareText(text: string): Promise<void> {
    console.info(`Shared text:\n${text}`);
  }

  async shareFile(file: FileContent): Promise<void> {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([file.bytes], { type: file.mimeType }));
    anchor.download = file.name;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  }

  async createSharedFile(properties: Omit<FileContent, 'bytes'>): Promise<SharedFile> {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    return {
      append: async (chunk) => void chunks.push(chunk),
      share: async () => {
        const bytes = new Uint8Array(await new Blob(chunks).arrayBuffer());
        await this.shareFile({ ...properties, bytes });
      },
    };
  }

  openFile(file: FileContent): Promise<void> {
    return this.shareFile(file);
  }

  async deleteSharedFile(): Promise<void> {
    // A download leaves no copy in the page's storage.
  }
}
