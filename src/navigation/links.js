/** The screens that kinme:// links open. The tabs stay beneath them, so Back always works. */
export const linkConfig = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: '',
    StopDepartures: 'stops/:stopId',
    PoiDetail: 'pois/:poiId',
    TicketDisplay: 'passes/:itemId',
    RouteDetail: 'trips/:savedTripId',
    ShuttleBookingDetail: 'shuttles/:bookingId',
  },
};
