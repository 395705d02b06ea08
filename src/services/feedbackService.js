/** @param {import('./schema').components['schemas']['FeedbackRequest']} feedback */
export function createFeedback(api, feedback) {
  return api.sendRequest('post', '/feedback', { body: feedback });
}
