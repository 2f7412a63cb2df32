import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../dev/testing';
import {OrganizationSettingsScreen} from './OrganizationSettingsScreen';

const handlers = {
  listTimeZones: {items: [{name: 'UTC', offsetMinutes: 0}]},
  listCurrencies: {items: [{code: 'EUR'}, {code: 'USD'}]},
};

describe('OrganizationSettingsScreen', () => {
  it('warns that another currency converts no budget', async () => {
    await renderScreen(OrganizationSettingsScreen, {role: 'hr', handlers});

    fireEvent.press(await screen.findByLabelText('Currency, EUR'));
    fireEvent.press(await screen.findByText('USD'));

    expect(await screen.findByText(/will be read as USD/)).toBeOnTheScreen();
  });
});
