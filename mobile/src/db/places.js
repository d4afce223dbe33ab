/** SQL for a column of `documentPlaces`, from the newest meeting that holds the document. */
export const newestPlaceOf = (column, documentId) => `(
  SELECT place.${column} FROM documentPlaces place
  WHERE place.documentId = ${documentId} ORDER BY place.start DESC LIMIT 1)`;
