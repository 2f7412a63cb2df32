import {screen} from '@testing-library/react-native';

import {selectMemberKey} from '../../store/session/sessionSlice';
import {
  buildProblem,
  buildSession,
  pressButton,
  renderScreen,
  TIMEOUT,
} from '../../../dev/testing';
import {JoinOrganizationScreen} from './JoinOrganizationScreen';

const INVALID_CODE = buildProblem(422, 'invalid_invite_code');

function renderJoinLink(acceptInvite) {
  return renderScreen(JoinOrganizationScreen, {
    session: {member: null},
    params: {code: 'K7M2QX9P'},
    handlers: {acceptInvite},
  });
}

describe('JoinOrganizationScreen', () => {
  it("sends the link's code", async () => {
    const {server} = await renderJoinLink({});

    await pressButton('Join');

    expect(server.getRequests('acceptInvite')[0].body).toEqual({
      code: 'K7M2QX9P',
    });
  });

  it('explains a refused code', async () => {
    await renderJoinLink(INVALID_CODE);

    await pressButton('Join');

    expect(await screen.findByText(/wrong, used or expired/)).toBeOnTheScreen();
  });

  it('loads the membership when a request that timed out has used the code', async () => {
    const {server, store, me} = await renderJoinLink(TIMEOUT);
    await pressButton('Join');
    const joinedSession = buildSession({user: me.user});
    server.setHandlers({acceptInvite: INVALID_CODE, getMe: joinedSession});

    await pressButton('Join');

    expect(selectMemberKey(store.getState())).toContain(
      joinedSession.member.id,
    );
  });
});
