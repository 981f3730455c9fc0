import axios from 'axios';
import { get, set } from 'idb-keyval';
import type { FileTransfer } from '../../../src/services/device/types';

export function createBrowserFileTransfer(): FileTransfer {
  const client = axios.create({ validateStatus: null });

  return {
    async uploadFile({ url, fileName, headers, signal, onProgress }) {
      const { status, data } = await client.postForm<string>(
        url,
        { file: await get<Blob>(fileName) },
        {
          headers,
          signal,
          responseType: 'text',
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        },
      );
      return { status, body: data };
    },

    async downloadFile({ url, fileName, headers, signal, onProgress }) {
      const { status, data } = await client.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      if (status === 200) {
        await set(fileName, data);
      }
      return { status, body: '' };
    },
  };
}
