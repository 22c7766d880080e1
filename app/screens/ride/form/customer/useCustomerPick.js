import { useState } from 'react';
import { contactOf, usualContactOf } from '../../../../../rules/customer/contact';

/** `pick(customer)` files the form's ride under them. With `keepsTyped` it only fills in blanks. */
export default function useCustomerPick({ values, base, formik, isSubmitting }) {
  // What came from another customer must not follow the ride to this one.
  const [filledIn, setFilledIn] = useState(() => contactOf(base.values));

  return function pick(customer, { keepsTyped } = {}) {
    if (isSubmitting) return;
    const usual = usualContactOf(customer);
    const valueOf = (part) => {
      const shown = contactOf(values)[part];
      const typed = shown === filledIn[part] ? '' : shown;
      return keepsTyped ? typed || usual[part] : usual[part] || typed;
    };
    setFilledIn(usual);
    formik.setValues({
      ...values,
      customerId: customer.id,
      customerName: usual.name,
      customerPhone: valueOf('phone'),
      customerEmail: valueOf('email'),
    });
  };
}
