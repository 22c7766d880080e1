import { fromTo } from '../../../../locales/formats';

export default function routeText({ pickup, dropoff }) {
  return fromTo(pickup.text, dropoff?.text);
}
