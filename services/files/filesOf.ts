/** Each attachment's file and thumbnail. */
export function filesOf<File>(attachments: { file: File; thumbnail?: File }[]): File[] {
  return attachments.flatMap(({ file, thumbnail }) => (thumbnail ? [thumbnail, file] : [file]));
}
