import { object } from 'yup';
import { initialsSchema } from '@domain/initials';
import { createTextSchema } from '@domain/validation';

const MAX_SITE_LENGTH = 80;
const MAX_NOTES_LENGTH = 2000;

export const reportFormSchema = object({
  site: createTextSchema(MAX_SITE_LENGTH),
  initials: initialsSchema,
  notes: createTextSchema(MAX_NOTES_LENGTH),
});
