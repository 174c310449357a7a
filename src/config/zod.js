import { z } from 'zod';

// zod compiles validators with eval, which the web build's content security policy forbids.
z.config({ jitless: true });
