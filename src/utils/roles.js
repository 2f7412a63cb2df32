export function hasOwnerRole(role) {
  return role === 'owner';
}

export function hasHrRole(role) {
  return role === 'hr' || hasOwnerRole(role);
}

export function hasManagerRole(role) {
  return role === 'manager' || hasHrRole(role);
}
