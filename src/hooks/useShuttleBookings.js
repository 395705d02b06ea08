import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useUserQuery, useUserQueryKey } from './useUserQuery';
import {
  CONFIRMED_BOOKING_POLL_INTERVAL_MS,
  PENDING_BOOKING_POLL_INTERVAL_MS,
} from '../config/shuttleLimits';
import { useDependencies } from '../context/DependenciesContext';
import {
  cancelShuttleBooking,
  createShuttleBooking,
  listShuttleBookings,
} from '../services/shuttleService';

const BOOKINGS_QUERY_KEY = ['shuttleBookings'];

/** The user's bookings, readable offline. With `isPolling`, held ones are watched for changes. */
export function useShuttleBookings({ isPolling = false } = {}) {
  const { api } = useDependencies();
  return useUserQuery({
    queryKey: BOOKINGS_QUERY_KEY,
    queryFn: () => listShuttleBookings(api),
    refetchInterval: ({ state }) => isPolling && getPollIntervalMs(state.data ?? []),
    meta: { persist: true },
  });
}

function getPollIntervalMs(bookings) {
  if (bookings.some(({ status }) => status === 'pending')) return PENDING_BOOKING_POLL_INTERVAL_MS;
  return (
    bookings.some(({ status }) => status === 'confirmed') && CONFIRMED_BOOKING_POLL_INTERVAL_MS
  );
}

/** A mutation that sends a ShuttleRequest. Repeating one that got no answer reuses its key. */
export function useCreateShuttleBooking() {
  const { api, createUuid, haptics } = useDependencies();
  const unansweredAttempt = useRef(null);

  return useBookingMutation(async (request) => {
    const requestJson = JSON.stringify(request);
    if (unansweredAttempt.current?.requestJson !== requestJson) {
      unansweredAttempt.current = { requestJson, idempotencyKey: createUuid() };
    }
    const booking = await createShuttleBooking(
      api,
      request,
      unansweredAttempt.current.idempotencyKey,
    );
    unansweredAttempt.current = null;
    if (booking.status === 'rejected') haptics.notifyError();
    else haptics.notifySuccess();
    return booking;
  });
}

/** A mutation that cancels the booking with a given id. */
export function useCancelShuttleBooking() {
  const { api } = useDependencies();
  return useBookingMutation((bookingId) => cancelShuttleBooking(api, bookingId));
}

function useBookingMutation(mutationFn) {
  const queryClient = useQueryClient();
  const queryKey = useUserQueryKey(BOOKINGS_QUERY_KEY);

  return useMutation({
    mutationFn,
    async onSuccess(booking) {
      // A list that was requested before this change would undo it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (bookings = []) => [
        booking,
        ...bookings.filter(({ id }) => id !== booking.id),
      ]);
    },
    // A request that timed out may still have taken effect.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
