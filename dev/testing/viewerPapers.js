// Papers for tests of the viewer's geometry, which need no database.
export const A4 = [595, 842];
export const A3_LANDSCAPE = [1191, 842];
export const VIEWPORT = { left: 148, top: 64, width: 1032, height: 692 };

/** A paper as the viewer reads it. Without `pageSizes` it is not on the tablet. */
export const paperOf = (id, pageSizes = null, fields = {}) => ({
  key: id,
  documentId: id,
  itemId: null,
  title: `Paper ${id}`,
  heading: null,
  checksum: pageSizes && `checksum of ${id}`,
  pageSizes,
  turns: { all: 0, pages: {} },
  ...fields,
});

export const reportOf = (id, pageCount, fields) => paperOf(id, Array(pageCount).fill(A4), fields);
