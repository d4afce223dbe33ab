import { Router } from 'express';
import { memberIdOf } from '../rules/members.js';
import { readJson } from './middleware.js';
import { loginBody, parseRequest } from './requests.js';

export function loginRoutes({ auth, serverVersion }) {
  return Router().post('/auth/login', readJson, async (request, response) => {
    const credentials = parseRequest(loginBody, request.body);
    const address = request.ip ?? '';
    const { token, expiresAt, member } = await auth.logIn({ ...credentials, address });
    response.json({
      sessionToken: token,
      tokenExpiry: expiresAt,
      serverVersion,
      groupId: member.groupId,
      groupName: member.groupName,
      memberId: memberIdOf(member.username),
      memberName: member.name,
    });
  });
}

export function logoutRoutes({ auth }) {
  return Router().post('/auth/logout', async (_request, response) => {
    await auth.logOut(response.locals.token);
    response.status(204).end();
  });
}
