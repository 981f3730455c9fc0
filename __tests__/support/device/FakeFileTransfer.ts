import type {
  FileTransfer,
  TransferRequest,
} from '../../../src/services/device/types';
import type { FakeServer } from '../server/FakeServer';
import type { HttpResponse } from '../server/types';
import type { FakePhotoFiles } from './FakePhotoFiles';

/** Transfers files to and from `FakeServer`. A file's name is also its content. */
export class FakeFileTransfer implements FileTransfer {
  private lastRequest?: TransferRequest;

  constructor(
    private readonly server: FakeServer,
    private readonly photoFiles: FakePhotoFiles,
  ) {}

  uploadFile = (request: TransferRequest) =>
    this.sendRequest('POST', request, { file: request.fileName });

  downloadFile = async (request: TransferRequest) => {
    const { status } = await this.sendRequest('GET', request);
    if (status === 200) {
      this.photoFiles.fileNames.add(request.fileName);
    }
    return { status, body: '' };
  };

  reportProgress(fraction: number): void {
    this.lastRequest?.onProgress(fraction);
  }

  private sendRequest(method: string, request: TransferRequest, body?: object) {
    const { url, headers, signal } = request;
    this.lastRequest = request;
    return new Promise<HttpResponse>((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('canceled')));
      this.server
        .handleRequest({
          method,
          url,
          body,
          authorization: headers.Authorization,
        })
        .then(resolve, reject);
    });
  }
}
