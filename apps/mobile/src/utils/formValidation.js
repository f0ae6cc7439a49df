import { ValidationError } from "yup";

/**
 * Returns { values, errors } as a react-hook-form resolver does. Under Metro,
 * the @hookform/resolvers package bundles a second copy of react-hook-form.
 */
export function validateForm(schema, values, context) {
  try {
    const options = { context, abortEarly: false };
    return { values: schema.validateSync(values, options), errors: {} };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const errors = {};
    for (const { path, type, message } of error.inner) {
      errors[path] ??= { type, message };
    }
    return { values: {}, errors };
  }
}
