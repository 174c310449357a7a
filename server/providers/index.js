import { pathToFileURL } from 'node:url';

import pTimeout from 'p-timeout';
import { z } from 'zod';

import { normalizeText } from '../../domain/text.js';
import { SettingsError } from '../settings.js';

const megabytesField = z.number().min(0).transform(Math.round).pipe(z.int32());

/**
 * The provider interfaces: each method's time limit (a key of DEFAULT_TIMINGS) and its result.
 * A call that repeats a `key` must give the first result and do nothing more.
 */
const INTERFACES = {
  payments: {
    /** pay(amountKrw, { key, userId }). Throwing means that the outcome is unknown. */
    pay: {
      timing: 'providerTimeoutMs',
      resultSchema: z.union([
        z.object({ declined: z.literal(true) }),
        z.object({ paymentId: z.string().min(1) }),
      ]),
    },
    /** refund(paymentId, { key }). Throwing means that it must be tried again later. */
    refund: { timing: 'providerTimeoutMs', resultSchema: z.unknown() },
  },
  esim: {
    /** provision(packageId, { key }). Throwing means that it failed for good. */
    provision: {
      timing: 'providerTimeoutMs',
      resultSchema: z.object({ iccid: z.string().min(1), activationCode: z.string().min(1) }),
    },
    /** usage(iccid) */
    usage: {
      timing: 'usageTimeoutMs',
      resultSchema: z.object({ usedMb: megabytesField, totalMb: megabytesField }),
    },
  },
  translator: {
    /** translate(text, from, to) */
    translate: {
      timing: 'translationTimeoutMs',
      resultSchema: z.string().overwrite(normalizeText).min(1),
    },
  },
};

function wrapProvider(name, provider, timings) {
  const methods = Object.entries(INTERFACES[name]).map(([method, { timing, resultSchema }]) => {
    if (typeof provider[method] !== 'function') {
      throw new SettingsError(`PROVIDERS_MODULE: ${name}.${method} must be a function`);
    }
    async function callProvider(...parameters) {
      const result = Promise.resolve(provider[method](...parameters));
      return resultSchema.parse(await pTimeout(result, { milliseconds: timings[timing] }));
    }
    return [method, callProvider];
  });
  return Object.fromEntries(methods);
}

/**
 * Checks each provider against its interface, and gives every call a time limit and a result
 * check. An absent provider becomes null. A call that times out rejects with a TimeoutError.
 */
export function wrapProviders(providers, timings) {
  return Object.fromEntries(
    Object.keys(INTERFACES).map((name) => [
      name,
      providers[name] ? wrapProvider(name, providers[name], timings) : null,
    ]),
  );
}

/** `modulePath` is absolute or relative to the working directory. */
export async function loadProviders(modulePath) {
  if (!modulePath) return {};
  const { default: providers } = await import(pathToFileURL(modulePath)).catch((error) => {
    throw new SettingsError(`PROVIDERS_MODULE: cannot load ${modulePath}: ${error.message}`);
  });
  if (typeof providers !== 'object' || providers === null) {
    throw new SettingsError('PROVIDERS_MODULE: the default export must be an object');
  }
  return providers;
}
