import { useNavigation } from '@react-navigation/native';

import { Chip } from '../../../components/Chip';
import { ChipStrip } from '../../../components/ChipStrip';
import { useLocale } from '../../../context/useLocale';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { createPositionPlace } from '../../../utils/positionPlace';
import { LocationProblemNotice } from '../LocationProblemNotice';
import { useSelectPlace } from '../useSelectPlace';

/** The two ways to choose a place without its name. */
export function PositionActions({ field }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const selectPlace = useSelectPlace(field);
  const { requestPosition, isLocating, problem } = useCurrentPosition();

  async function selectCurrentLocation() {
    const { position } = await requestPosition();
    // The visitor may have chosen another place while waiting.
    if (position && navigation.isFocused()) {
      selectPlace(createPositionPlace('current_location', position, t));
    }
  }

  return (
    <>
      <ChipStrip>
        <Chip
          isSelected
          icon="navigate"
          label={t('places.useLocation')}
          aria-busy={isLocating}
          isLoading={isLocating}
          disabled={isLocating}
          onPress={selectCurrentLocation}
        />
        <Chip
          icon="map-outline"
          label={t('places.chooseOnMap')}
          onPress={() => navigation.navigate('ChooseOnMap', { field })}
        />
      </ChipStrip>
      <LocationProblemNotice problem={problem} />
    </>
  );
}
