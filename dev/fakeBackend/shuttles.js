import { randomUUID } from 'node:crypto';

import { createErrorResponse, createResponse } from './responses';

const MAX_HELD_BOOKING_COUNT = 2;

export const shuttleService = {
  zone: {
    type: 'Polygon',
    coordinates: [
      [
        [138.93, 34.66],
        [138.96, 34.66],
        [138.96, 34.69],
        [138.93, 34.69],
        [138.93, 34.66],
      ],
    ],
  },
  hours: { opens: '10:00', closes: '17:10' },
  phone: '0558-00-0000',
};

const defaultRequest = {
  pickup: { lat: 34.679, lng: 138.944, label: 'Izukyu-Shimoda', labelJa: '伊豆急下田' },
  dropoff: { lat: 34.665, lng: 138.946, label: 'Shimoda Aquarium', labelJa: '下田海中水族館' },
  passengers: 2,
  requestedTime: '2027-05-01T11:05:00+09:00',
};

/** Adds a booking that is confirmed for its requested time, unless `fields` say otherwise. */
export function addShuttleBooking(state, user, fields) {
  const booking = {
    id: randomUUID(),
    userId: user.id,
    status: 'confirmed',
    createdAt: new Date().toISOString(),
    ...defaultRequest,
    ...fields,
  };
  if (booking.status === 'confirmed') confirmShuttleBooking(booking);
  state.shuttleBookings.unshift(booking);
  return booking;
}

export function confirmShuttleBooking(booking) {
  const addMinutes = (minuteCount) =>
    new Date(Date.parse(booking.requestedTime) + minuteCount * 60_000).toISOString();
  Object.assign(booking, {
    status: 'confirmed',
    vehicleLabel: 'Shuttle 2',
    pickupWindowStart: addMinutes(0),
    pickupWindowEnd: addMinutes(10),
    estimatedDropoffTime: addMinutes(17),
  });
}

function listBookings({ state, user }) {
  return state.shuttleBookings.filter(({ userId }) => userId === user.id);
}

export const shuttlesResource = {
  createState: () => ({
    shuttleBookings: [],
    shuttleBookingByKey: {},
    /** Fields for each new booking, such as `{ status: 'pending' }`. */
    shuttleDecision: {},
  }),

  routes: {
    'GET /shuttle-service': () => createResponse(shuttleService),

    'GET /shuttles': (context) => createResponse({ items: listBookings(context) }),

    'POST /shuttles': (context) => {
      const { state, user, headers, body, nowMs } = context;
      const idempotencyKey = headers.get('Idempotency-Key');
      if (!state.shuttleBookingByKey[idempotencyKey]) {
        const heldBookings = listBookings(context).filter(
          ({ status }) => status === 'pending' || status === 'confirmed',
        );
        if (heldBookings.length >= MAX_HELD_BOOKING_COUNT)
          return createErrorResponse(409, 'booking_limit_reached');
        const fields = {
          requestedTime: new Date(nowMs).toISOString(),
          ...body,
          ...state.shuttleDecision,
        };
        state.shuttleBookingByKey[idempotencyKey] = addShuttleBooking(state, user, fields);
      }
      return createResponse(state.shuttleBookingByKey[idempotencyKey], 201);
    },

    'DELETE /shuttles/{id}': (context) => {
      const booking = listBookings(context).find(({ id }) => id === context.pathParams.id);
      if (!booking) return createErrorResponse(404, 'not_found');
      if (booking.pickedUpAt) return createErrorResponse(409, 'cancellation_not_allowed');
      return createResponse(
        Object.assign(booking, { status: 'cancelled', cancelReason: 'visitor' }),
      );
    },
  },
};
