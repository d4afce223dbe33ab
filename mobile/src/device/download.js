import { File } from 'expo-file-system';

/** The library names the server's status only in the text of its error. */
function withStatus(error) {
  const status = error.message.match(/HTTP (\d{3})/)?.[1];
  return status ? Object.assign(error, { status: Number(status) }) : error;
}

/** Streams an answer into `file`. */
export function downloadTo(file, { url, headers, signal, onProgress }) {
  const task = File.createDownloadTask(url, file, {
    headers,
    signal,
    // A background session would wait while offline instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });

  return new Promise((resolve, reject) => {
    // On Android a cancelled task may never settle.
    const giveUp = () => reject(new Error('The download was cancelled.'));
    signal.addEventListener('abort', giveUp);
    task
      .downloadAsync()
      .then(resolve, (error) => reject(withStatus(error)))
      .finally(() => {
        signal.removeEventListener('abort', giveUp);
        task.release();
      });
  });
}
