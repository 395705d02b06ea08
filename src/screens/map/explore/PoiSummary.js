import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { SummaryHeader } from './SummaryHeader';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useLocale } from '../../../context/useLocale';
import { useToday } from '../../../hooks/useToday';
import { formatYen } from '../../../utils/formatYen';
import { convertPoiToPlace } from '../../../utils/placeConversion';
import { getPoiOffer } from '../../../utils/poiOffer';
import { PoiThumbnail } from '../../shared/PoiThumbnail';
import { ButtonRow } from '../ButtonRow';
import { RouteHereButton } from '../RouteHereButton';
import { useOpeningText } from '../useOpeningText';

const NARROW_WINDOW_WIDTH = 375;

export function PoiSummary({ item, onClose }) {
  const { poi } = item;
  const { t } = useLocale();
  const navigation = useNavigation();
  const opening = useOpeningText(poi);
  const offer = getPoiOffer(poi, useToday());
  const thumbnailSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 52 : 88;

  return (
    <>
      <SummaryHeader
        item={item}
        picture={<PoiThumbnail poi={poi} size={thumbnailSize} />}
        onClose={onClose}
      >
        <Row canWrap gap={6}>
          <Tag {...opening} />
          {offer === 'ticket' && <Tag icon="ticket" label={formatYen(poi.ticketPriceJpy)} />}
          {offer === 'discount' && <Tag icon="pricetag" label={t('discount.tag')} />}
        </Row>
      </SummaryHeader>
      <ButtonRow>
        <RouteHereButton place={convertPoiToPlace(poi)} />
        <Button
          label={t('map.details')}
          onPress={() => navigation.navigate('PoiDetail', { poiId: poi.id })}
        />
      </ButtonRow>
    </>
  );
}
