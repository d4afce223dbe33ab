import { notFound } from '../errors.js';
import { maySee } from '../rules/audiences.js';

export async function requireDocument(queries, member, id) {
  const document = await queries.findDocument(id);
  if (!maySee(member, document)) throw notFound();
  return document;
}
