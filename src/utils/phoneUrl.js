/** Returns the `tel:` address of a number as people write it, such as `0558-00-0000`. */
export function createPhoneUrl(phoneNumber) {
  return `tel:${phoneNumber.normalize('NFKC').replace(/[^\d+]/g, '')}`;
}
