const {createAccount} = require('../../dev/accounts');
const {LOGIN_KEYS} = require('../../dev/demo/people');
const {
  createEmail,
  createOrganization,
} = require('../../e2e/support/organization');
const {ROLES} = require('./shots');

async function createEmptyOrganizationMember(serverUrl, role) {
  const organization = await createOrganization(serverUrl);
  return role === 'owner' ? organization.owner : organization.addMember({role});
}

/** Creates the accounts that shots need beside those of the demo company. */
async function createAccounts(demo) {
  const withoutOrganization = await createAccount(demo.serverUrl, {
    email: createEmail('maya'),
    displayName: 'Maya Okafor',
  });
  const emptyMembersByRole = {};
  for (const role of ROLES) {
    emptyMembersByRole[role] = await createEmptyOrganizationMember(
      demo.serverUrl,
      role,
    );
  }

  /** Returns the account that `shot` is taken as, or null for the signed-out screens. */
  function getAccount({role = 'owner', state}) {
    if (role === 'signedOut') {
      return null;
    }
    if (role === 'withoutOrganization') {
      return withoutOrganization;
    }
    const account =
      state === 'empty'
        ? emptyMembersByRole[role]
        : demo.people[LOGIN_KEYS[role] ?? role];
    if (!account) {
      throw new Error(`"${role}" is neither a role nor a key of demo.people.`);
    }
    return account;
  }

  /** The app and the server's own texts follow the language of the account. */
  async function setLanguage(language) {
    const accounts = [
      withoutOrganization,
      ...Object.values(emptyMembersByRole),
      ...Object.values(demo.people),
    ];
    for (const {api, displayName} of accounts) {
      await api.put('/me', {displayName, language});
    }
  }

  return {getAccount, setLanguage};
}

module.exports = {createAccounts};
