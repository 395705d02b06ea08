import { useState } from 'react';

import { ProductCard } from './ProductCard';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { EmptyState } from '../../../components/EmptyState';
import { useLocale } from '../../../context/useLocale';
import { groupProductsByVariant } from '../../../utils/passVariants';

export function ProductList({ catalogue, onSelect, onRefresh }) {
  const { t } = useLocale();
  const [chosenVariant, setChosenVariant] = useState(null);
  const groups = groupProductsByVariant(catalogue.products);
  const shownGroup = groups.find(({ variant }) => variant === chosenVariant) ?? groups[0];

  if (!shownGroup) {
    return (
      <EmptyState
        icon="ticket"
        title={t('passCatalogue.emptyTitle')}
        message={t('passCatalogue.emptyMessage')}
        action={{ label: t('common.retry'), variant: 'secondary', onPress: onRefresh }}
      />
    );
  }
  return (
    <>
      <AppText variant="display">{t('passCatalogue.headline')}</AppText>
      <ChoiceChips
        label={t('passCatalogue.variant')}
        options={groups.map(({ variant }) => ({
          value: variant,
          label: t(`passVariants.${variant}`),
        }))}
        value={shownGroup.variant}
        onChange={setChosenVariant}
      />
      {shownGroup.products.map((product) => (
        <ProductCard
          key={product.id}
          product={product}
          area={catalogue.areas.find(({ id }) => id === product.area)}
          onPress={() => onSelect(product)}
        />
      ))}
      <Caption align="center">{t('passCatalogue.footnote')}</Caption>
    </>
  );
}
