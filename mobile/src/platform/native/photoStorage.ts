import { Dirs, FileSystem } from 'react-native-file-access';
import type { PhotoStorage } from '../types';

// Resolved on each use: the path of an iOS app's container changes when the app is updated.
function getPhotoPath(fileName: string): string {
  return `${Dirs.DocumentDir}/${fileName}`;
}

export const photoStorage: PhotoStorage = {
  savePhoto: (fileName, sourceUri) =>
    FileSystem.cp(sourceUri, getPhotoPath(fileName)),
  hasPhoto: fileName => FileSystem.exists(getPhotoPath(fileName)),
  getPhotoUri: fileName => `file://${getPhotoPath(fileName)}`,
  removePhoto: fileName => FileSystem.unlink(getPhotoPath(fileName)),
};
