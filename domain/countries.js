import { getCountries } from 'libphonenumber-js/max';
import { z } from 'zod';

import { compactCode } from './text.js';
import { createRule } from './validation.js';

// The telephone metadata lists every inhabited ISO 3166-1 territory, plus these two regions.
const NON_ISO_REGIONS = ['AC', 'TA'];

export const COUNTRY_CODES = getCountries().filter((code) => !NON_ISO_REGIONS.includes(code));

export const countryField = z
  .string()
  .overwrite(compactCode)
  .refine((code) => COUNTRY_CODES.includes(code), createRule('country'));
