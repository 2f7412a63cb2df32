const {createApiClient} = require('./apiClient');

const PASSWORD = 'crewline-demo';

/** Signs up an account that belongs to no organization yet. */
async function createAccount(serverUrl, {email, displayName}) {
  const {token} = await createApiClient(serverUrl).post('/auth/sign-up', {
    email,
    displayName,
    password: PASSWORD,
  });
  const api = createApiClient(serverUrl, token);
  return {email, displayName, password: PASSWORD, token, api};
}

/** Creates an organization and returns its owner: the member, with the account's login and client. */
async function createOwner(serverUrl, profile, organization) {
  const account = await createAccount(serverUrl, profile);
  await account.api.post('/organizations', organization);
  const {member} = await account.api.get('/me');
  return {...member, ...account};
}

/** Sends `invite` as `inviter`, accepts it with a new account, and returns that member. */
async function createMember(serverUrl, inviter, invite) {
  const {inviteCode} = await inviter.api.post('/invites', invite);
  const account = await createAccount(serverUrl, invite);
  const member = await account.api.post('/invites/accept', {code: inviteCode});
  return {...member, ...account};
}

module.exports = {PASSWORD, createAccount, createMember, createOwner};
