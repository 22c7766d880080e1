// Prices are for the office on the web, and stay out of a phone's bundle.
export default function RidePrice() {
  return null;
}
