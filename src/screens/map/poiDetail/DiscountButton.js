import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DiscountCard } from './DiscountCard';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useLocale } from '../../../context/useLocale';
import { usePoiDiscount } from '../../../hooks/usePoiDiscount';
import { useSession } from '../../../hooks/useSession';

/** Opens the offer's code in a sheet. A guest signs in first, and returns to the open sheet. */
export function DiscountButton({ poi }) {
  const { t, localize } = useLocale();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isSignedIn } = useSession();
  const { data: discount, error, refetch } = usePoiDiscount(poi.id);
  const [isRequested, setIsRequested] = useState(false);
  const name = localize(poi.name);

  function showDiscount() {
    setIsRequested(true);
    if (isSignedIn) return;
    navigation.navigate('SignIn', {
      returnLabel: t('discount.returnAfterSignIn', { name }),
      returnIcon: 'pricetag',
    });
  }

  return (
    <>
      <Button label={t('discount.show')} onPress={showDiscount} />
      <Sheet
        isOpen={isRequested && isSignedIn && isFocused}
        title={name}
        onClose={() => setIsRequested(false)}
      >
        <DiscountCard discount={discount} error={error} onRetry={() => refetch()} />
      </Sheet>
    </>
  );
}
