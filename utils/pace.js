export function formatPace(paceSec) {
  return `${Math.floor(paceSec / 60)}:${String(paceSec % 60).padStart(2, '0')}`;
}

export function formatPaceRange({ paceFromSec, paceToSec }) {
  if (paceFromSec === paceToSec) return formatPace(paceFromSec);
  return `${formatPace(paceFromSec)}–${formatPace(paceToSec)}`;
}

/** Returns null for a profile without a typical pace. */
export function formatTypicalPace({ paceMinSecPerKm }) {
  return paceMinSecPerKm ? `Usually ${formatPace(paceMinSecPerKm)} /km` : null;
}

export function overlapsPaceRange(run, fromSec, toSec) {
  return run.paceFromSec <= toSec && run.paceToSec >= fromSec;
}
