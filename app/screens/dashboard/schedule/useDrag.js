/** A finger that drags is scrolling, so on a phone a ride is moved by tapping. */
export default function useDrag() {}
