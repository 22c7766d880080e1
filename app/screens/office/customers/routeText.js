export default function routeText({ pickup, dropoff }) {
  return dropoff ? `${pickup.text} → ${dropoff.text}` : pickup.text;
}
