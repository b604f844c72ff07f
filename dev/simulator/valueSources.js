/** Returns a function of the clock that moves within `center` ± `amplitude`, without a timer. */
export function createDrift(center, amplitude, periodSeconds = 120) {
  return () => {
    const angle = (2 * Math.PI * Date.now()) / (periodSeconds * 1_000) + center;
    return center + amplitude * (0.8 * Math.sin(angle) + 0.2 * Math.sin(5.3 * angle));
  };
}

/** A source is a constant or a function that returns the current value. */
export function readSource(source) {
  return typeof source === 'function' ? source() : source;
}
