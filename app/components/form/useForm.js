import { getIn, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { translateFields } from '../../../locales/index';
import { check } from '../../../rules/input/check';
import useAttempt from '../useAttempt';

/**
 * A Formik form checked by the same `rules/` code as the server: by `schema`, or by `read(values)`
 * where the values need converting first. `onSubmit` gets what was read. Spread `field(name)` on
 * a field; `error` is a failure that belongs to no field, or says that some field has one.
 */
export default function useForm({
  initialValues,
  schema,
  read = (values) => check(schema, values),
  onSubmit,
}) {
  const { t } = useTranslation();
  const formik = useFormik({
    initialValues,
    validate: (values) => translateFields(read(values).refusal?.fields ?? {}, t),
    onSubmit: async (values) => onSubmit(read(values).value),
  });
  const submission = useAttempt(() => {
    formik.setStatus(undefined);
    return formik.submitForm().catch((error) => {
      formik.setStatus(error.fields);
      throw error;
    });
  });
  const faults = { ...formik.status, ...(formik.submitCount > 0 && formik.errors) };
  const faultyFields = Object.keys(faults);
  const failure = submission.error?.fields ? null : submission.error;

  function setValue(name, value) {
    formik.setStatus(undefined);
    formik.setFieldValue(name, value);
  }

  return {
    formik,
    values: formik.values,
    setValue,
    field: (name) => ({
      value: getIn(formik.values, name),
      error: faults[name],
      onChange: (value) => setValue(name, value),
    }),
    submit: () => submission.run(),
    isSubmitting: submission.isRunning,
    faultyFields,
    error: faultyFields.length > 0 ? { message: t('errors.invalid') } : failure,
  };
}
