function pressRow(key) {
  return ({page, t}) =>
    page
      .getByRole('button', {name: t(key)})
      .first()
      .click();
}

module.exports = [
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
];
