import { randomUUID } from 'node:crypto';

import { createEmptyResponse, createErrorResponse, createResponse } from './responses';

export const TEST_CARD = { cardBrand: 'Visa', last4: '4242', expMonth: 8, expYear: 2029 };

/** Saves a card for `user` without the gateway's form, replacing any other. */
export function saveCard(state, user, fields) {
  const card = { id: randomUUID(), createdAt: new Date().toISOString(), ...TEST_CARD, ...fields };
  state.cardByUserId[user.id] = card;
  return card;
}

export const paymentProfileResource = {
  createState: () => ({
    cardByUserId: {},
    /** A vault session gains its `card` when the gateway's form confirms one. */
    vaultSessions: [],
    /** @type {'confirm' | 'reject' | 'loadError' | 'loadTimeout'} */
    cardFormOutcome: 'confirm',
  }),

  routes: {
    'GET /payment-profile': ({ state, user }) => {
      const card = state.cardByUserId[user.id];
      return card ? createResponse(card) : createEmptyResponse();
    },

    'POST /payment-profile/vault-sessions': ({ state, user }) => {
      const id = randomUUID();
      const vaultSession = {
        id,
        formUrl: `https://gateway.example/forms/${id}`,
        returnUrl: 'https://api.kinme.example/payment-profile/return',
      };
      state.vaultSessions.push({ ...vaultSession, userId: user.id });
      return createResponse(vaultSession, 201);
    },

    'PUT /payment-profile': ({ state, user, body }) => {
      const vaultSession = state.vaultSessions.find(
        ({ id, userId }) => id === body.vaultSessionId && userId === user.id,
      );
      if (!vaultSession) return createErrorResponse(404, 'not_found');
      if (!vaultSession.card) return createErrorResponse(409, 'card_not_confirmed');
      return createResponse(saveCard(state, user, vaultSession.card));
    },

    'DELETE /payment-profile': ({ state, user }) => {
      delete state.cardByUserId[user.id];
      return createEmptyResponse();
    },
  },
};
