const claimsByManager = new WeakMap();

/**
 * The system keeps one connection per bleId, whichever link asked for it. The latest claim owns
 * that connection, so the late clean-up of a closed link cannot disconnect its successor.
 */
export function claimPeripheral(bleManager, bleId) {
  if (!claimsByManager.has(bleManager)) claimsByManager.set(bleManager, new Map());
  const claims = claimsByManager.get(bleManager);
  const previousCancellation = claims.get(bleId)?.cancellation;
  const claim = {};
  claims.set(bleId, claim);

  /** Never rejects: the library's rejection means that the peripheral is already disconnected. */
  function cancelConnection() {
    if (claims.get(bleId) === claim) {
      claim.cancellation = bleManager.cancelDeviceConnection(bleId).catch(() => {});
    }
    return claim.cancellation;
  }

  return { previousCancellation, cancelConnection };
}
