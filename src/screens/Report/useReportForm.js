import { useFormik } from 'formik';
import { createRef, useState } from 'react';
import { reportFormSchema } from '@domain/report/reportFormSchema';
import { useDiscardPrompt } from '@hooks/useDiscardPrompt';
import { useSettings } from '@hooks/useSettings';

const FIELD_NAMES = ['site', 'initials', 'notes'];

/** The site, initials and notes of a report. The site starts as that of `latestRecord`, if any. */
export function useReportForm(latestRecord) {
  const { initials } = useSettings();
  const [initialValues] = useState({ site: latestRecord?.site ?? '', initials, notes: '' });
  const [exportedValues, setExportedValues] = useState(initialValues);
  const form = useFormik({ initialValues, validationSchema: reportFormSchema });
  const [inputRefs] = useState(() =>
    Object.fromEntries(FIELD_NAMES.map((name) => [name, createRef()])),
  );
  const details = reportFormSchema.cast(form.values);
  useDiscardPrompt(
    FIELD_NAMES.some((name) => details[name] !== '' && details[name] !== exportedValues[name]),
  );

  /** Resolves to the trimmed values, or to null after focusing the first invalid field. */
  async function validateDetails() {
    const errors = await form.validateForm();
    const invalidName = FIELD_NAMES.find((name) => errors[name]);
    if (!invalidName) return details;
    form.setFieldTouched(invalidName, true, false);
    inputRefs[invalidName].current.focus();
    return null;
  }

  /** A CSV file has no notes, so after that export they still count as unsaved. */
  function markExported(record) {
    setExportedValues(({ notes }) => (record.format === 'csv' ? { ...record, notes } : record));
  }

  return { form, inputRefs, validateDetails, markExported };
}
