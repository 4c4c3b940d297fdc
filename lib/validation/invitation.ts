import { z } from 'zod';

import { ROLE_ORDER } from '@/lib/staff/roles';

import { emailSchema } from './sign-in';

export const invitationSchema = z.object({ email: emailSchema, role: z.enum(ROLE_ORDER) });
