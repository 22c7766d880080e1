import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { dialLink, textLink } from '../../rules/phone';
import { hasPosition, isAirport } from '../../rules/places';

// On web, expo-linking would put the page in place of the board.
export const openPage = async (url) =>
  Platform.OS === 'web' ? window.open(url, '_blank', 'noopener') : openURL(url);

const placeOf = ({ lat, lng }) => encodeURIComponent(`${lat},${lng}`);

// An airport's position is among its runways; by its name the map app finds the terminals.
const destinationOf = (address) =>
  hasPosition(address) && !isAirport(address) ? placeOf(address) : encodeURIComponent(address.text);

// Each rejects on a device with no app for the link, such as a tablet that can't make calls.

export const openDirections = (address) =>
  openPage(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destinationOf(address)}&dirflg=d`
      : `https://www.google.com/maps/dir/?api=1&destination=${destinationOf(address)}`,
  );

export const openPosition = (position) =>
  openPage(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?q=${placeOf(position)}`
      : `https://www.google.com/maps/search/?api=1&query=${placeOf(position)}`,
  );

export const openDialer = (phone, country) => openURL(dialLink(phone, country));

export const openMessages = (phone, country, text) => openURL(textLink(phone, country, text));
