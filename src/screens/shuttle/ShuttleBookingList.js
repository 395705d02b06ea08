export function ShuttleBookingList() {
  return null;
}
