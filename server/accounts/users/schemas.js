import { accountRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { z } from 'zod';
import { createRuleSchema } from '../../platform/http/schemas.js';

export const emailSchema = createRuleSchema(accountRules.email).trim();
export const newPasswordSchema = createRuleSchema(accountRules.newPassword);
export const currentPasswordSchema = createRuleSchema(accountRules.currentPassword);
export const credentialsSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
