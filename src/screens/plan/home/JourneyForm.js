import { StyleSheet, View } from 'react-native';

import { FavouriteChips } from './FavouriteChips';
import { PlaceFields } from './PlaceFields';
import { SearchTimeChip } from './SearchTimeChip';
import { useFindRoutes } from './useFindRoutes';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipStrip } from '../../../components/ChipStrip';
import { useLocale } from '../../../context/useLocale';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { usePlanStore } from '../../../hooks/useStores';
import { useUsableProductIds } from '../../../hooks/useUsableProductIds';
import { spacing } from '../../../styles/spacing';
import { OfflineBanner } from '../../shared/OfflineBanner';
import { LocationProblemNotice } from '../LocationProblemNotice';

export function JourneyForm() {
  const { t } = useLocale();
  const { isOffline } = useConnectivity();
  const { isPassOnly, setPassOnly, setPlace } = usePlanStore((state) => state);
  const hasUsablePass = useUsableProductIds().length > 0;
  const { findRoutes, isLocating, locationProblem } = useFindRoutes();

  function handleFavouritePress(place) {
    setPlace('destination', place);
    if (!isOffline) findRoutes();
  }

  return (
    <View style={styles.form}>
      <PlaceFields />
      <ChipStrip>
        <SearchTimeChip />
        {hasUsablePass && (
          <Chip
            role="checkbox"
            icon={isPassOnly ? 'checkmark' : 'ticket-outline'}
            label={t('plan.passOnly')}
            isSelected={isPassOnly}
            onPress={() => setPassOnly(!isPassOnly)}
          />
        )}
      </ChipStrip>
      <LocationProblemNotice problem={locationProblem} />
      <OfflineBanner message={t('plan.needsConnection')} />
      <Button
        icon="search"
        label={t('plan.findRoutes')}
        isLoading={isLocating}
        disabled={isOffline}
        onPress={findRoutes}
      />
      <FavouriteChips onPress={handleFavouritePress} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.small },
});
