import { getIn, useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateFields } from '../../../locales/index';
import { check } from '../../../rules/input/check';
import useAttempt from '../useAttempt';
import { showFirstFault } from './faults';
import useSaving from './useSaving';

/**
 * Every form: Formik, checked by the same `rules/` code as the server, and saved by `useSaving`,
 * which takes the other options. It is checked by `schema`, or by `read(values, stored)` where the
 * values need converting first. Spread `field(name)` on a field, and end the form with `FormDialog`
 * or `FormFooter`. `error` is a failure that belongs to no field, or says that some field has one.
 * `typed` holds values to show in place of `initialValues`, as if they had just been typed.
 */
export default function useForm({
  initialValues,
  typed,
  schema,
  read = (values) => check(schema, values),
  ...options
}) {
  const { t } = useTranslation();
  const saving = useSaving({ initialValues, read, ...options });
  const formik = useFormik({
    initialValues: typed ?? initialValues,
    validate: (values) => translateFields(read(values, saving.stored).refusal?.fields ?? {}, t),
    onSubmit: (values, { setValues }) => saving.save(values, setValues),
  });
  const submission = useAttempt(() => {
    formik.setStatus(undefined);
    return formik.submitForm().catch((error) => {
      formik.setStatus(error.fields);
      throw error;
    });
  });
  const isSubmitting = submission.isRunning;
  const faults = { ...formik.status, ...(formik.submitCount > 0 && formik.errors) };
  const faultyFields = Object.keys(faults);
  const failure = submission.error?.fields ? null : submission.error;

  const scroller = useRef(null);
  useEffect(() => {
    if (!isSubmitting && formik.submitCount > 0) showFirstFault(scroller.current);
  }, [isSubmitting, formik.submitCount]);

  function setValue(name, value) {
    if (isSubmitting) return;
    formik.setStatus(undefined);
    formik.setFieldValue(name, value);
  }

  function choose(clash, side) {
    if (side === 'theirs') setValue(clash.name, clash.theirs);
    saving.settle(clash);
  }

  const submit = () => saving.mustWait || submission.run();

  // Formik submits the values that it last drew, so a choice is saved once it has been drawn.
  const [lastChoice, setLastChoice] = useState(null);
  const submitChoice = useEffectEvent(submit);
  useEffect(() => {
    if (lastChoice) submitChoice();
  }, [lastChoice]);

  return {
    ...saving,
    formik,
    values: formik.values,
    setValue,
    field: (name) => ({
      value: getIn(formik.values, name),
      error: faults[name],
      readOnly: isSubmitting,
      onChange: (value) => setValue(name, value),
    }),
    /** Adds values that were still loading when the form opened. */
    addValues(more) {
      saving.addToBase(more);
      formik.setFormikState((state) => ({ ...state, values: { ...more, ...state.values } }));
    },
    choose,
    submit,
    /** For a choice that is saved as soon as it is made. */
    submitWith(name, value) {
      setValue(name, value);
      setLastChoice({ name, value });
    },
    isSubmitting,
    hasChanges: saving.differs(formik.values),
    faultyFields,
    error: faultyFields.length > 0 ? { message: t('errors.invalid') } : failure,
    /** The ref of a long form's `Scroll`. */
    scroller,
  };
}
