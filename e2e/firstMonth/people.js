const {
  chooseOption,
  choosePickerOption,
  createEmail,
  expect,
  fillField,
  getVisibleText,
  openMoreItem,
  pressButton,
  pressButtons,
  signUp,
  submitInviteCode,
  submitOrganization,
} = require('../support');

async function signUpAsOwner(page) {
  await signUp(page, {displayName: 'Ana Silva', email: createEmail('ana')});
  await submitOrganization(page, 'Silva & Co');
  await expect(getVisibleText(page, 'Get started')).toBeVisible();
}

/** Returns the invite code. */
async function inviteMember(page, {email, role, team, managerName}) {
  await openMoreItem(page, 'People');
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Email', email);
  await choosePickerOption(page, 'Role', role);
  await chooseOption(page, 'Manager', managerName);
  await fillField(page, 'Team', team);
  await pressButton(page, 'Create invitation');
  const inviteCode = await page.getByTestId('invite-code').textContent();
  await pressButtons(page, 'Back', 'Back');
  return inviteCode;
}

/** Invites a person on `inviterPage`, who signs up and joins on `inviteePage`. */
async function hireMember(inviterPage, inviteePage, {displayName, ...invite}) {
  const email = createEmail(invite.role.toLowerCase());
  const inviteCode = await inviteMember(inviterPage, {email, ...invite});
  await signUp(inviteePage, {displayName, email});
  await submitInviteCode(inviteePage, inviteCode);
}

module.exports = {signUpAsOwner, hireMember};
