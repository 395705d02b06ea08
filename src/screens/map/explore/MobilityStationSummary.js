import { SummaryHeader } from './SummaryHeader';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useLocale } from '../../../context/useLocale';
import { useOpenUrl } from '../../../hooks/useOpenUrl';

export function MobilityStationSummary({ item, onClose }) {
  const { operatorName, websiteUrl } = item.mobilityStation;
  const { t, localize } = useLocale();
  const openUrl = useOpenUrl();

  return (
    <>
      <SummaryHeader item={item} onClose={onClose} />
      <RowGroup>
        <ListRow title={localize(operatorName)} subtitle={t('map.operatorHint')} />
      </RowGroup>
      <Button
        icon="open-outline"
        label={t('map.openOperatorSite')}
        onPress={() => openUrl(websiteUrl)}
      />
    </>
  );
}
