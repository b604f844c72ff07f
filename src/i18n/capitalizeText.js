/** For a date used as a title: French and Italian write weekdays and months in lowercase. */
export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
