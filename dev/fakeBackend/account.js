import { randomInt, randomUUID } from 'node:crypto';

import { createEmptyResponse, createErrorResponse, createResponse } from './responses';

/** Adds a user, or finds the one with that email, and starts a session. */
export function createSession(state, { email, ...fields }) {
  let user = state.users.find((candidate) => candidate.email === email);
  if (!user) {
    user = {
      id: randomUUID(),
      email,
      displayName: email.split('@')[0],
      hasChosenName: 'displayName' in fields,
      language: 'en',
      createdAt: new Date().toISOString(),
      ...fields,
    };
    state.users.push(user);
  }
  const token = randomUUID();
  state.userIdByToken[token] = user.id;
  return { token, user };
}

export const accountResource = {
  createState: () => ({ users: [], userIdByToken: {}, mailedCodeByEmail: {} }),

  routes: {
    'POST /auth/code': ({ state, body }) => {
      state.mailedCodeByEmail[body.email] = String(randomInt(100_000, 1_000_000));
      return createEmptyResponse();
    },

    'POST /auth/verify': ({ state, body: { email, code } }) => {
      if (state.mailedCodeByEmail[email] !== code) return createErrorResponse(400, 'code_invalid');
      delete state.mailedCodeByEmail[email];
      return createResponse(createSession(state, { email }));
    },

    'DELETE /auth/session': ({ state, token }) => {
      delete state.userIdByToken[token];
      return createEmptyResponse();
    },

    'GET /account': ({ user }) => createResponse(user),

    'PATCH /account': ({ user, body }) => {
      const hasChosenName = user.hasChosenName || 'displayName' in body;
      return createResponse(Object.assign(user, body, { hasChosenName }));
    },

    'DELETE /account': ({ state, user, nowMs }) => {
      const expiryTimes = state.passes
        .filter((pass) => pass.userId === user.id && pass.status !== 'refunded')
        .map((pass) => Date.parse(pass.validUntil) + 1000);
      const lastExpiryMs = Math.max(...expiryTimes);
      if (lastExpiryMs > nowMs) {
        return createErrorResponse(409, 'account_has_passes', {
          retryAt: new Date(lastExpiryMs).toISOString(),
        });
      }
      state.users = state.users.filter(({ id }) => id !== user.id);
      return createEmptyResponse();
    },
  },
};
