import { useNavigation } from '@react-navigation/native';

import { DiscountButton } from './DiscountButton';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useLocale } from '../../../context/useLocale';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { convertPoiToPlace } from '../../../utils/placeConversion';
import { ButtonRow } from '../ButtonRow';
import { RouteHereButton } from '../RouteHereButton';

export function PoiFooter({ poi, offer }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { isOffline } = useConnectivity();
  const hasOffer = offer === 'ticket' || offer === 'discount';

  return (
    <ScreenFooter>
      {offer === 'ticket' && isOffline && (
        <Caption align="center" maxFontSizeMultiplier={1.3}>
          {t('poi.buyOffline')}
        </Caption>
      )}
      <ButtonRow>
        <RouteHereButton
          place={convertPoiToPlace(poi)}
          variant={hasOffer ? 'secondary' : 'primary'}
        />
        {offer === 'ticket' && (
          <Button
            label={t('poi.buyTicket')}
            disabled={isOffline}
            onPress={() => navigation.navigate('Checkout', { poiId: poi.id })}
          />
        )}
        {offer === 'discount' && <DiscountButton poi={poi} />}
      </ButtonRow>
    </ScreenFooter>
  );
}
