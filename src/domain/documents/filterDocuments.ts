import { normalizeForSearch } from '../text';
import type { DocumentCategory, DocumentDetails } from './documentDetails';

/** Keeps the documents of `category`, or of all if null, whose title has every word of `query`. */
export function filterDocuments<Item extends DocumentDetails>(
  documents: readonly Item[],
  category: DocumentCategory | null,
  query: string,
): Item[] {
  const words = normalizeForSearch(query).split(/\s+/);
  return documents.filter((document) => {
    if (category !== null && document.category !== category) return false;
    const title = normalizeForSearch(document.title);
    return words.every((word) => title.includes(word));
  });
}
