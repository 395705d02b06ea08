const PRE_LOOKUP_REFUSAL_CODES = ['unauthorized', 'rate_limited'];

/** Returns true if the server refused the request. After any other error, it may have acted. */
export function isRefusal(error) {
  return error.status >= 400 && error.status < 500;
}

/**
 * Returns true if `error` proves that nothing was charged under the request's idempotency key. A
 * refusal made before the server looks the key up says nothing about an earlier attempt.
 */
export function isDefiniteOrderFailure(error, { isFirstAttempt }) {
  return isRefusal(error) && (isFirstAttempt || !PRE_LOOKUP_REFUSAL_CODES.includes(error.code));
}
