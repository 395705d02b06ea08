import { useNavigation } from '@react-navigation/native';

import { describeMapItem } from './describeMapItem';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useLocale } from '../../../context/useLocale';
import { getMapItemAppearance } from '../../../styles/mapAppearances';
import { joinParts } from '../../../utils/joinParts';
import { PoiThumbnail } from '../../shared/PoiThumbnail';

export function MapListRow({ item, onShowOnMap }) {
  const { poi, mobilityStation } = item;
  const locale = useLocale();
  const navigation = useNavigation();

  function openItem() {
    if (poi) navigation.navigate('PoiDetail', { poiId: item.id });
    else if (mobilityStation) onShowOnMap(item);
    else navigation.navigate('StopDepartures', { stopId: item.id });
  }

  function getSubtitle() {
    if (poi) return joinParts(describeMapItem(item, locale), locale.localize(poi.locality));
    if (mobilityStation) return locale.localize(mobilityStation.operatorName);
    return joinParts(locale.getSignName(item.name), describeMapItem(item, locale));
  }

  return (
    <ListRow
      leading={
        poi ? <PoiThumbnail poi={poi} size={52} /> : <IconTile {...getMapItemAppearance(item)} />
      }
      title={locale.localize(item.name)}
      subtitle={getSubtitle()}
      onPress={openItem}
    />
  );
}
