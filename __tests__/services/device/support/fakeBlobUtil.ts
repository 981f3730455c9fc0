// An in-memory react-native-blob-util that keeps the differences between its
// Android and iOS implementations.
import { Platform } from 'react-native';
import { createNativeError } from './nativeErrors';
import { type PlatformName, setPlatform } from './platform';

const ANDROID_CONTAINER = '/data/user/0/la.kipdee.app';
const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/A1';

export const DIRECTORIES = {
  android: {
    documents: `${ANDROID_CONTAINER}/files`,
    photos: `${ANDROID_CONTAINER}/files/photos`,
    cache: `${ANDROID_CONTAINER}/cache`,
    temporary: `${ANDROID_CONTAINER}/cache`,
  },
  ios: {
    documents: `${IOS_CONTAINER}/Documents`,
    photos: `${IOS_CONTAINER}/Documents/photos`,
    cache: `${IOS_CONTAINER}/Library/Caches`,
    temporary: `${IOS_CONTAINER}/tmp`,
  },
};

interface RequestConfig {
  path?: string;
  timeout?: number;
}

type ProgressListener = (byteCount: number, totalBytes: number) => void;

interface FakeRequest {
  config: RequestConfig;
  method: string;
  url: string;
  headers: Record<string, string>;
  body: unknown;
  isCancelled: boolean;
  emitUploadProgress?: ProgressListener;
  emitDownloadProgress?: ProgressListener;
  receiveBody(text: string): void;
  respond(status: number, text: string): void;
  fail(message: string): void;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

class FakeBlobUtil {
  /** Maps a path to the file's content, or to null for a directory. */
  private entries = new Map<string, string | null>();
  private onRequest?: (request: FakeRequest) => void;
  backupExclusions = new Set<string>();

  fs = {
    dirs: { DocumentDir: '', CacheDir: '' },
    exists: async (path: string) => this.entries.has(path),
    ls: async (path: string) => {
      if (!this.entries.has(path)) {
        throw createNativeError('ENOENT', `No such file '${path}'`);
      }
      return this.listFiles(path);
    },
    mkdir: async (path: string) => {
      if (this.entries.has(path)) {
        throw createNativeError('EEXIST', `'${path}' already exists`);
      }
      this.entries.set(path, null);
    },
    mv: async (path: string, destination: string) => {
      if (Platform.OS === 'ios' && this.entries.has(destination)) {
        throw createNativeError('EUNSPECIFIED', `'${destination}' exists`);
      }
      this.entries.set(destination, this.readFile(path));
      this.entries.delete(path);
    },
    stat: async (path: string) => ({ size: this.readFile(path)?.length }),
    unlink: async (path: string) => {
      if (Platform.OS === 'android' && !this.entries.has(path)) {
        throw createNativeError('EUNSPECIFIED', `Failed to delete '${path}'`);
      }
      this.listFiles(path).forEach(name =>
        this.entries.delete(`${path}/${name}`),
      );
      this.entries.delete(path);
    },
  };

  ios = {
    excludeFromBackupKey: async (path: string) => {
      this.backupExclusions.add(path);
    },
  };

  wrap(path: string): string {
    return `ReactNativeBlobUtil-file://${path}`;
  }

  config(config: RequestConfig) {
    return {
      fetch: (
        method: string,
        url: string,
        headers: Record<string, string>,
        body: unknown,
      ) => this.startTask({ config, method, url, headers, body }),
    };
  }

  /** Switches to `platform` and empties the app's directories. */
  reset(platform: PlatformName): void {
    setPlatform(platform);
    const { documents, cache, temporary } = DIRECTORIES[platform];
    this.fs.dirs = { DocumentDir: documents, CacheDir: cache };
    this.entries = new Map(
      [documents, cache, temporary].map(path => [path, null]),
    );
    this.backupExclusions.clear();
  }

  writeFile(path: string, content = 'image data'): void {
    this.entries.set(getParentPath(path), null).set(path, content);
  }

  readFile(path: string): string | null {
    return this.entries.get(path) ?? null;
  }

  listFiles(directory: string): string[] {
    return [...this.entries.keys()]
      .filter(path => getParentPath(path) === directory)
      .map(path => path.slice(directory.length + 1));
  }

  waitForRequest(): Promise<FakeRequest> {
    return new Promise(resolve => {
      this.onRequest = resolve;
    });
  }

  private startTask(
    fields: Pick<FakeRequest, 'config' | 'method' | 'url' | 'headers' | 'body'>,
  ) {
    let request: FakeRequest;
    const response = new Promise((resolve, reject) => {
      request = {
        ...fields,
        isCancelled: false,
        receiveBody: text => {
          if (fields.config.path) {
            this.writeFile(fields.config.path, text);
          }
        },
        respond: (status, text) => {
          request.receiveBody(text);
          resolve({ info: () => ({ status }), text: () => text });
        },
        fail: message => reject(new Error(message)),
      };
      this.onRequest?.(request);
    });

    return Object.assign(response, {
      cancel() {
        request.isCancelled = true;
        request.fail('canceled');
      },
      progress(listener: ProgressListener) {
        request.emitDownloadProgress = listener;
        return this;
      },
      uploadProgress(listener: ProgressListener) {
        request.emitUploadProgress = listener;
        return this;
      },
    });
  }
}

export const fakeBlobUtil = new FakeBlobUtil();
