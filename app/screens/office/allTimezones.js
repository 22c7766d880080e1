// The first script knows ten years of each zone. Set-up and the booking page need them whole.
import allZones from 'moment-timezone/data/packed/latest.json';
import { loadTimezones } from '../../../rules/time';

loadTimezones(allZones);
