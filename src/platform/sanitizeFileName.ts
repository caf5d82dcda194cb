/** Replaces path separators, control characters and others that a file system or URI reserves. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[\u0000-\u001f\u007f/\\:*?"<>|#%]+/g, '-').replace(/^\.+/, '');
}
