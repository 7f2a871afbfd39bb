export const toRadians = (degrees) => (degrees * Math.PI) / 180

export const toDegrees = (radians) => (radians * 180) / Math.PI

/** The same direction, in 0 ≤ θ < 360. */
export const wrapDegrees = (degrees) => ((degrees % 360) + 360) % 360

/** The shorter turn from one direction to another, in −180 ≤ θ < 180, clockwise positive. */
export const turnBetween = (fromDeg, toDeg) => wrapDegrees(toDeg - fromDeg + 180) - 180
