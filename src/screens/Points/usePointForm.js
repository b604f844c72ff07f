import { useFormik } from 'formik';
import { useState } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { parsePointForm, pointFormSchema } from '@domain/pointSchemas';
import { useDiscardQuestion, useLeaveGuard } from '@hooks/useDiscardPrompt';
import { useFormatter } from '@i18n/useFormatter';

function differsFrom(point, changes) {
  return Object.entries(changes).some(([name, value]) => point[name] !== value);
}

/**
 * The label and scaling form of `point`. It saves when a field is left, and before leaving.
 * `draftPoint` is the point as typed so far, or null while a field is invalid.
 */
export function usePointForm(deviceId, point) {
  const { points } = useRuntime().repositories;
  const { formatNumber } = useFormatter();
  const askToDiscard = useDiscardQuestion();
  const [saveError, setSaveError] = useState(null);
  const form = useFormik({
    initialValues: {
      label: point.label,
      unit: point.unit,
      coefA: formatNumber(point.coefA),
      coefB: formatNumber(point.coefB),
    },
    validationSchema: pointFormSchema,
  });

  /** Stores the valid fields of `values`. Resolves to true when all of them are stored. */
  async function saveValues(values = form.values) {
    const errors = await form.validateForm(values);
    const changes = parsePointForm(values, errors);
    try {
      if (differsFrom(point, changes)) await points.savePoint(deviceId, point.channel, changes);
    } catch (error) {
      setSaveError(error);
      return false;
    }
    setSaveError(null);
    return Object.keys(errors).length === 0;
  }

  function applyCoefficients({ coefA, coefB }) {
    const values = { ...form.values, coefA: formatNumber(coefA), coefB: formatNumber(coefB) };
    form.setValues(values);
    return saveValues(values);
  }

  const typedSettings = parsePointForm(form.values, {});
  const hasUnsavedInput = differsFrom(point, typedSettings);
  const draftPoint = pointFormSchema.isValidSync(form.values)
    ? { ...point, ...typedSettings }
    : null;

  /** Resolves to true when the input is stored or the user agrees to discard it. */
  async function finishEditing() {
    if (!hasUnsavedInput || (await saveValues())) return true;
    form.setTouched({ label: true, unit: true, coefA: true, coefB: true });
    return askToDiscard();
  }

  useLeaveGuard(hasUnsavedInput, finishEditing);
  return { form, draftPoint, saveError, saveValues, applyCoefficients, finishEditing };
}
