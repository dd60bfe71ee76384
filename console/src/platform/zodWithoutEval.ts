import { z } from 'zod';

// The server's content security policy forbids eval. This must run before any schema is built.
z.config({ jitless: true });
