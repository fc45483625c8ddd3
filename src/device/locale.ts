import { getCountry, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../services/services';

export const locale: DeviceLocale = { getCountry, getTimeZone, uses24HourClock };
