import {screen} from '@testing-library/react-native';

import {
  buildProblem,
  fillField,
  pressButton,
  renderScreen,
} from '../../../dev/testing';
import {CreateOrganizationScreen} from './CreateOrganizationScreen';

const HANDLERS = {
  listTimeZones: {items: [{name: 'Asia/Tokyo', offsetMinutes: 540}]},
  listCurrencies: {items: [{code: 'JPY', digits: 0}]},
  createOrganization: {},
};

function renderForm({timeZone = 'Asia/Tokyo', handlers} = {}) {
  return renderScreen(CreateOrganizationScreen, {
    session: {member: null},
    device: {timeZone, currency: 'JPY'},
    handlers: {...HANDLERS, ...handlers},
  });
}

async function submitForm() {
  await fillField('Organization name', 'Sato Design');
  await pressButton('Create organization');
}

describe('CreateOrganizationScreen', () => {
  it("prefills the phone's time zone and currency", async () => {
    const {server} = await renderForm();

    await submitForm();

    const expected = {
      name: 'Sato Design',
      timeZone: 'Asia/Tokyo',
      currency: 'JPY',
    };
    expect(server.getRequests('createOrganization')[0].body).toEqual(expected);
  });

  it("requires a choice when the server does not list the phone's time zone", async () => {
    const {server} = await renderForm({timeZone: 'Asia/Calcutta'});

    await submitForm();

    expect(screen.getByLabelText(/^Time zone, Choose/)).toBeOnTheScreen();
    expect(server.getRequests('createOrganization')).toEqual([]);
  });

  it('loads both failed lists again with one retry', async () => {
    const failure = buildProblem(500, 'internal_error');
    const {server} = await renderForm({
      handlers: {listTimeZones: failure, listCurrencies: failure},
    });
    server.setHandlers(HANDLERS);

    await pressButton('Retry');

    expect(await screen.findByLabelText('Organization name')).toBeOnTheScreen();
  });
});
