/** A "no" as a return value. `code` is the API's error code; `key` and `params` give its words. */
export const refuse = (code, key = `errors.${code}`, params) => ({
  refusal: { code, key, params },
});

/** `fields` maps each field's name to `{key, params}`. */
export const refuseFields = (fields) => ({
  refusal: { code: 'invalid', key: 'errors.invalid', fields },
});

export const refuseField = (name, key, params) => refuseFields({ [name]: { key, params } });
