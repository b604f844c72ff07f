import { createTextSchema } from './validation';

const MAX_INITIALS_LENGTH = 6;

export const initialsSchema = createTextSchema(MAX_INITIALS_LENGTH);
