import { object, string } from 'yup';
import { createTextSchema, ipv4Schema, portSchema } from './validation';

const MAX_NAME_LENGTH = 40;
const MAX_PASSWORD_LENGTH = 128;

const nameSchema = createTextSchema(MAX_NAME_LENGTH);

// Not trimmed: a space is a valid part of a password.
const passwordSchema = string().max(MAX_PASSWORD_LENGTH, {
  key: 'common:validation.tooLong',
  values: { count: MAX_PASSWORD_LENGTH },
});

export const addressFormSchema = object({
  name: nameSchema,
  ip: ipv4Schema,
  port: portSchema,
  password: passwordSchema,
});

export const renameFormSchema = object({ name: nameSchema.required('common:validation.required') });

export const passwordFormSchema = object({
  password: passwordSchema.required('common:validation.required'),
});
