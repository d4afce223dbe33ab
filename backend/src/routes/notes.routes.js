import { Router } from 'express';
import { putNote } from '../services/note.service.js';
import { readJson } from './middleware.js';
import { noteBody, notePath, parseRequest } from './requests.js';

export function noteRoutes({ store }) {
  return Router().put('/notes/:id', readJson, async (request, response) => {
    const { id } = parseRequest(notePath, request.params);
    const sent = parseRequest(noteBody, request.body);
    response.json({ note: await putNote(store, response.locals.session.member, id, sent) });
  });
}
