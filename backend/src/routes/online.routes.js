import { Router } from 'express';
import { LANGUAGES, renderAllowancePage } from '../pages/allowancePage.js';

export function onlineRoutes({ store }) {
  return Router().get('/online/allowance', async (request, response) => {
    const { username, name } = response.locals.session.member;
    const language = request.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
    const allowances = await store.listAllowances(username);
    response.send(renderAllowancePage({ name, allowances, language }));
  });
}
