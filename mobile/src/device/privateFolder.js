import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';

/** A folder that only this app can read, and that the system never empties. */
export const privateFolder = (name) => new Directory(Paths.document, name);

/** react-native-blob-util takes paths, not URIs. */
export const pathOf = ({ uri }) => decodeURIComponent(uri.replace('file://', ''));

/** Makes the folder if need be. On Android, app.json keeps the whole app out of backups. */
export async function createOutsideBackups(folder) {
  folder.create({ idempotent: true });
  if (Platform.OS === 'ios') await blobUtil.ios.excludeFromBackupKey(pathOf(folder));
}

export function deleteIfThere(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}
