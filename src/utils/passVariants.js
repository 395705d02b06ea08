/** @typedef {import('../services/schema').components['schemas']} Schemas */

const VARIANTS = ['trainAndBus', 'bus', 'train'];

/**
 * @param {Schemas['TransitMode'][]} modes
 * @returns {'trainAndBus' | 'bus' | 'train'}
 */
export function getPassVariant(modes) {
  return modes.length > 1 ? 'trainAndBus' : modes[0];
}

/**
 * Groups the products on sale by variant, train + bus first, and each group cheapest first.
 *
 * @param {Schemas['PassProduct'][]} products
 */
export function groupProductsByVariant(products) {
  const productsOnSale = products
    .filter(({ active }) => active)
    .sort((first, second) => first.priceJpy - second.priceJpy);
  return VARIANTS.map((variant) => ({
    variant,
    products: productsOnSale.filter(({ modes }) => getPassVariant(modes) === variant),
  })).filter((group) => group.products.length > 0);
}
