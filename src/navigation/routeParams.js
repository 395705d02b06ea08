/** @typedef {import('../services/schema').components['schemas']} Schemas */
/** @typedef {import('../stores/placeStore').SelectedPlace} SelectedPlace */

/**
 * An origin or destination goes into planStore. A pickup or drop-off returns to ShuttleBooking as
 * the parameter of that name.
 *
 * @typedef {{ field: 'origin' | 'destination' | 'pickup' | 'dropoff' }} PlaceFieldParams
 */

/** @typedef {{ segment?: 'passes' | 'shuttles' | 'past' }} TicketsParams */

/**
 * The parameters of each screen that takes any.
 *
 * @typedef {object} RootStackParams
 * @property {{ screen: 'Plan' | 'Map' | 'Account' } | { screen: 'Tickets', params?: TicketsParams } | undefined} Tabs
 * @property {PlaceFieldParams} PlaceSearch
 * @property {PlaceFieldParams} ChooseOnMap
 * @property {{ itinerary: Schemas['Itinerary'], origin: SelectedPlace, destination: SelectedPlace, lastReturnItinerary?: Schemas['Itinerary'], attribution: Schemas['LocalizedText'] } | { savedTripId: string }} RouteDetail
 * @property {{ stopId: string }} StopDepartures
 * @property {{ poiId: string }} PoiDetail
 * @property {({ productId: string } | { poiId: string }) & { startDate?: string }} Checkout
 * @property {{ isForCheckout?: boolean } | undefined} PaymentProfile
 * @property {{ orderId: string }} PurchaseSuccess
 * @property {{ itemId: string, isNewPurchase?: boolean }} TicketDisplay `itemId` is a pass's or an attraction ticket's id
 * @property {{ pickup?: SelectedPlace, dropoff?: SelectedPlace, passengers?: number, requestedTime?: string } | undefined} ShuttleBooking
 * @property {{ bookingId: string }} ShuttleBookingDetail
 * @property {{ returnLabel?: string, returnIcon?: string } | undefined} SignIn Goes back once signed in
 * @property {{ invoiceId: string }} InvoiceDetail
 * @property {{ document: 'terms' | 'privacyNotice' | 'commerceNotice' }} LegalText
 */

export {};
