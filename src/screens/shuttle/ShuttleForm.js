import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { pointAppearances } from './pointAppearances';
import { ScheduleField } from './ScheduleField';
import { ShuttleMap } from './ShuttleMap';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Stepper } from '../../components/Stepper';
import { MAX_PASSENGER_COUNT } from '../../config/shuttleLimits';
import { useLocale } from '../../context/useLocale';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useServerClock } from '../../hooks/useServerClock';
import { useSession } from '../../hooks/useSession';
import { useCreateShuttleBooking } from '../../hooks/useShuttleBookings';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import { joinLabelParts, joinParts } from '../../utils/joinParts';
import {
  createInitialSchedule,
  createShuttleFormSchema,
  toShuttleRequest,
} from '../../utils/shuttleForm';
import { OfflineBanner } from '../shared/OfflineBanner';

/**
 * `pickup` and `dropoff` come from a route leg, and change when the place pickers return.
 *
 * @param {{ service: import('../../services/schema').components['schemas']['ShuttleService'] }
 *   & import('../../navigation/routeParams').RootStackParams['ShuttleBooking']} props
 */
export function ShuttleForm({
  service,
  pickup = null,
  dropoff = null,
  passengers: initialPassengers = 1,
  requestedTime,
}) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { isOffline } = useConnectivity();
  const nowMs = useServerClock();
  const creation = useCreateShuttleBooking();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createShuttleFormSchema(service, nowMs)),
    defaultValues: {
      pickup,
      dropoff,
      passengers: initialPassengers,
      schedule: createInitialSchedule(service.hours, nowMs, requestedTime),
    },
  });
  const { passengers, schedule } = useWatch({ control });
  const { errors } = formState;
  const firstError = errors.pickup ?? errors.dropoff ?? errors.schedule;

  useEffect(() => {
    if (pickup) setValue('pickup', pickup, { shouldValidate: true });
    if (dropoff) setValue('dropoff', dropoff, { shouldValidate: true });
  }, [pickup, dropoff, setValue]);

  function submitRequest(values) {
    if (!isSignedIn) {
      navigation.navigate('SignIn', {
        returnLabel: t('shuttle.returnAfterSignIn'),
        returnIcon: 'car',
      });
      return;
    }
    creation.mutate(toShuttleRequest(values, language), {
      onSuccess: ({ id }) => navigation.replace('ShuttleBookingDetail', { bookingId: id }),
    });
  }

  return (
    <>
      <ScreenContent>
        <OfflineBanner message={t('shuttle.needsConnection')} />
        <View style={styles.mapFrame}>
          <ShuttleMap
            zone={service.zone}
            pickup={pickup}
            dropoff={dropoff}
            isInteractive={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <RowGroup>
          <PlaceRow field="pickup" place={pickup} isInvalid={'pickup' in errors} />
          <PlaceRow field="dropoff" place={dropoff} isInvalid={'dropoff' in errors} />
          <ListRow
            title={t('shuttle.passengers')}
            subtitle={t('shuttle.passengerLimit', { max: MAX_PASSENGER_COUNT })}
            trailing={
              <Stepper
                label={t('shuttle.passengers')}
                value={passengers}
                min={1}
                max={MAX_PASSENGER_COUNT}
                onChange={(value) => setValue('passengers', value)}
              />
            }
          />
        </RowGroup>
        <ScheduleField
          hours={service.hours}
          schedule={schedule}
          nowMs={nowMs}
          onChange={(value) => setValue('schedule', value, { shouldValidate: true })}
        />
      </ScreenContent>
      <ScreenFooter>
        {firstError ? (
          <Notice tone="danger" title={t(firstError.message)} />
        ) : (
          <ErrorNotice error={creation.error} />
        )}
        <Button
          label={t(creation.isPending ? 'shuttle.requesting' : 'shuttle.request')}
          icon="car"
          disabled={isOffline}
          isLoading={creation.isPending}
          onPress={handleSubmit(submitRequest)}
        />
      </ScreenFooter>
    </>
  );
}

function PlaceRow({ field, place, isInvalid }) {
  const { t, localize, getSignName } = useLocale();
  const navigation = useNavigation();
  const { icon, color } = pointAppearances[field];
  const label = t(`shuttle.${field}`);
  const title = place ? localize(place.name) : t('shuttle.choosePlace');

  return (
    <ListRow
      icon={isInvalid ? 'alert-circle' : icon}
      iconColor={isInvalid ? colors.danger : color}
      aria-label={joinLabelParts(label, title)}
      overline={joinParts(label, place && getSignName(place.name))}
      title={title}
      titleColor={place ? colors.foreground : colors.foregroundTertiary}
      onPress={() => navigation.navigate('PlaceSearch', { field })}
    />
  );
}

const styles = StyleSheet.create({
  mapFrame: {
    flexGrow: 1,
    minHeight: 170,
    borderRadius: radii.card,
    backgroundColor: colors.mapWater,
    overflow: 'hidden',
  },
});
