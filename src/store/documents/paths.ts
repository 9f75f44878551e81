/** The paths of one account's files, relative to the app's directory. */
export function getAccountPaths(userId: string) {
  const directory = `users/${encodeURIComponent(userId)}`;
  const getDocumentStem = (id: string) => `${directory}/documents/${encodeURIComponent(id)}`;
  return {
    directory,
    /** Emptied each time the account's sync starts. */
    temporaryDirectory: `${directory}/temporary`,
    getPdfPath: (documentId: string) => `${getDocumentStem(documentId)}.pdf`,
    /** An empty file that exists once this phone has removed the document's remote file. */
    getRemovalMarkerPath: (documentId: string) => `${getDocumentStem(documentId)}.removed`,
  };
}
