function pressRow(key) {
  return ({page, t}) =>
    page
      .getByRole('button', {name: t(key)})
      .first()
      .click();
}

module.exports = [
  {name: 'owner', path: 'settings'},
  {name: 'employee', role: 'employee', path: 'settings'},
  {name: 'offline', path: 'settings', state: 'offline'},
  {name: 'name', path: 'settings', steps: pressRow('settings:profile.name')},
  {
    name: 'language',
    path: 'settings',
    steps: pressRow('settings:profile.language'),
  },
  {
    name: 'sign-out',
    path: 'settings',
    steps: pressRow('settings:signOut.title'),
  },
  {
    name: 'delete-account',
    path: 'settings',
    steps: pressRow('settings:deleteAccount.title'),
  },
  {
    name: 'delete-organization',
    path: 'settings',
    steps: pressRow('settings:deleteOrganization.title'),
  },
  {name: 'password', path: 'settings/password'},
  {name: 'notifications', path: 'settings/notifications'},
  {
    name: 'notifications-loading',
    path: 'settings/notifications',
    state: 'loading',
  },
  {name: 'notifications-error', path: 'settings/notifications', state: 'error'},
  {name: 'organization', path: 'settings/organization'},
  {
    name: 'organization-forbidden',
    role: 'employee',
    path: 'settings/organization',
  },
];
