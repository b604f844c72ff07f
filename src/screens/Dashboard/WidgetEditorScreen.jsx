import { VariablePicker } from './VariablePicker';
import { WidgetForm } from './WidgetForm';

/**
 * With `widget`, edits that widget. Otherwise adds one in two steps, each its own stack entry so
 * that Back returns to the search: the variable list, then the form for the chosen `variable`.
 */
export function WidgetEditorScreen({ navigation, route }) {
  const { deviceId, widget, variable = widget?.variable } = route.params;

  function openForm(selectedVariable) {
    // The second press of a double tap arrives after the focus has moved.
    if (!navigation.isFocused()) return;
    navigation.push('WidgetEditor', { deviceId, variable: selectedVariable });
  }

  if (!variable) {
    return <VariablePicker deviceId={deviceId} onSelect={openForm} onBack={navigation.goBack} />;
  }
  return (
    <WidgetForm
      deviceId={deviceId}
      widget={widget}
      variable={variable}
      onSaved={() => navigation.popTo('Controller', { deviceId })}
      onBack={navigation.goBack}
    />
  );
}
