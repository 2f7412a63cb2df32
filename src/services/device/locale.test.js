import {createTestServices} from '../../../dev/fakes/createTestServices';

test('languages keep their order and appear once', () => {
  const {services} = createTestServices({languages: ['de-AT', 'en', 'de-DE']});

  expect(services.locale.getLanguages()).toEqual(['de', 'en']);
});

test('a region without a currency gives null', () => {
  const {services, fakes} = createTestServices();
  jest.spyOn(fakes.localize, 'getCurrencies').mockReturnValue([]);

  expect(services.locale.getCurrency()).toBeNull();
});
