export const ROLES = ['admin', 'crew']

/** The station's name, declination, passcode and members. */
export const canManageStation = (role) => role === 'admin'

export const canEditShot = (shot, userId) => shot.userId === userId

export const canDeleteShot = (shot, userId, role) => canEditShot(shot, userId) || canManageStation(role)

/** True when this user's leaving would leave other members with no admin. */
export function isLastAdmin(members, userId) {
  const others = members.filter((member) => member.userId !== userId)
  return others.length > 0 && !others.some((member) => canManageStation(member.role))
}
