import { getIn } from "formik";

/**
 * Returns the props that connect a TextField, SelectField or DateTimeField to the formik field
 * `name`. The error appears once the field has been touched or the form submitted.
 */
export function bindField(formik, name) {
  return {
    value: getIn(formik.values, name),
    error: getIn(formik.touched, name) ? getIn(formik.errors, name) : undefined,
    onChange: (value) => formik.setFieldValue(name, value),
    onBlur: () => formik.setFieldTouched(name),
  };
}
