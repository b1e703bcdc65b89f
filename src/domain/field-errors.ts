import { ValidationError } from 'yup';
import type { AnyObjectSchema } from 'yup';

export interface FieldError<Fields> {
  field: keyof Fields & string;
  /** Shown to the user. */
  message: string;
}

export function findFieldErrors<Fields extends object>(
  schema: AnyObjectSchema,
  fields: Fields,
): FieldError<Fields>[] {
  try {
    schema.validateSync(fields, { strict: true, abortEarly: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.map(({ path, message }) => ({
      field: path as keyof Fields & string,
      message,
    }));
  }
}
