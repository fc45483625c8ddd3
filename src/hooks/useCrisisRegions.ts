import { getCrisisRegion } from '../content/crisisRegions';
import { useCrisisCountry } from '../contexts/CrisisCountryContext';
import { type CrisisRegion, detectCountryCodes } from '../domain/crisis';
import { useServices } from '../services/ServicesContext';

/** Returns the selected country's region, or else the one or two that the device suggests. */
export function useCrisisRegions(): CrisisRegion[] {
  const { locale } = useServices();
  const { countryCode } = useCrisisCountry();
  const codes = countryCode
    ? [countryCode]
    : detectCountryCodes(locale.getCountry(), locale.getTimeZone());
  return codes.map(getCrisisRegion);
}
