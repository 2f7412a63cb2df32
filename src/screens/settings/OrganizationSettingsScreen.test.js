import {screen} from '@testing-library/react-native';

import {pressButton, pressElement, renderScreen} from '../../../dev/testing';
import {OrganizationSettingsScreen} from './OrganizationSettingsScreen';

const handlers = {
  listTimeZones: {items: [{name: 'UTC', offsetMinutes: 0}]},
  listCurrencies: {items: [{code: 'EUR'}, {code: 'USD'}]},
};

describe('OrganizationSettingsScreen', () => {
  it('warns that another currency converts no budget', async () => {
    await renderScreen(OrganizationSettingsScreen, {role: 'hr', handlers});

    await pressButton('Currency, EUR');
    await pressElement(await screen.findByText('USD'));

    expect(await screen.findByText(/will be read as USD/)).toBeOnTheScreen();
  });
});
