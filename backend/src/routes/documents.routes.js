import { Router } from 'express';
import { requireDocument } from '../services/document.service.js';

// `dotfiles` is about the whole path, and the files folder may well lie below a hidden one.
const SEND_OPTIONS = { dotfiles: 'allow', cacheControl: false, lastModified: false };

export function documentRoutes({ store, files }) {
  const streamFile = (pathOf, options) => async (request, response, next) => {
    const { member } = response.locals.session;
    const { checksum } = await requireDocument(store, member, request.params.id);
    response.sendFile(pathOf(checksum), { ...SEND_OPTIONS, ...options }, (error) => {
      const hasTabletLeft = error?.code === 'ECONNABORTED' || error?.syscall === 'write';
      if (!error || hasTabletLeft) return;
      // A 404 would tell the tablet that the paper was withdrawn, but this is the server's fault.
      next(error.status === 404 ? new Error(`A published file is missing: ${error.path}`) : error);
    });
  };

  return Router()
    .get('/documents/:id/file', streamFile(files.pdfPath))
    .get('/documents/:id/pages', streamFile(files.pagesPath, { acceptRanges: false }));
}
