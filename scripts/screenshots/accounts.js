const {createAccount} = require('../../dev/accounts');
const {LOGIN_KEYS} = require('../../dev/demo/people');
const {
  createEmail,
  createOrganization,
} = require('../../e2e/support/organization');

async function createEmptyOrganizationMember(serverUrl, role) {
  const organization = await createOrganization(serverUrl);
  return role === 'owner' ? organization.owner : organization.addMember({role});
}

/** Returns the account that `shot` is taken as, or null for the signed-out screens. */
async function resolveAccount(demo, {role = 'owner', state}) {
  if (role === 'signedOut') {
    return null;
  }
  if (role === 'withoutOrganization') {
    return createAccount(demo.serverUrl, {
      email: createEmail('maya'),
      displayName: 'Maya Okafor',
    });
  }
  if (state === 'empty') {
    return createEmptyOrganizationMember(demo.serverUrl, role);
  }
  const account = demo.people[LOGIN_KEYS[role] ?? role];
  if (!account) {
    throw new Error(`"${role}" is neither a role nor a key of demo.people.`);
  }
  return account;
}

/** The app and the server's own texts follow the language of the account. */
async function setLanguage(account, language) {
  const {user} = await account.api.get('/me');
  if (user.language !== language) {
    await account.api.put('/me', {displayName: user.displayName, language});
  }
}

module.exports = {resolveAccount, setLanguage};
