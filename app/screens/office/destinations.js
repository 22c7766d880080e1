// This folder's screens are for the web build only, and stay out of a phone's bundle.
export const TABS = [];
export const SCREENS = [];
