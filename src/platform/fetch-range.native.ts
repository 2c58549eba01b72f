import BlobUtil from 'react-native-blob-util';
import { pathOf } from './files.native';
import type { FetchRange } from './types';

interface ResponseHead {
  taskId: string;
  status: number;
  /** Missing on iOS when a short reply ends before its headers have been announced. */
  headers?: Record<string, string>;
}

/** The part of a blob-util task that its typings leave out. */
interface Task {
  taskId: string;
  stateChange(listener: (head: ResponseHead) => void): void;
}

export const fetchRange: FetchRange = async ({
  url,
  firstByte,
  lastByte,
  destination,
  signal,
  onResponse,
  onProgress,
}) => {
  if (signal.aborted) throw new Error('The download was cancelled.');
  const report = ({ status, headers = {} }: ResponseHead) => {
    const contentRange = Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-range');
    onResponse(status, contentRange?.[1] ?? null);
  };

  const download = BlobUtil.config({ path: pathOf(destination) }).fetch('GET', url, {
    Range: `bytes=${firstByte}-${lastByte}`,
    'Accept-Encoding': 'identity',
  });
  const task = download as unknown as Task;
  // Every task is told of every other task's response.
  task.stateChange((head) => {
    if (head.taskId === task.taskId) report(head);
  });
  void download.progress({ interval: 250 }, (received) => {
    // The library leaves this listener on after a cancellation.
    if (!signal.aborted) onProgress(Number(received));
  });

  const cancel = () => void download.cancel();
  signal.addEventListener('abort', cancel);
  try {
    report((await download).info());
  } finally {
    signal.removeEventListener('abort', cancel);
  }
};
