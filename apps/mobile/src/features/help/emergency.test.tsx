import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';

import { enterText, getStoredValue, pressControl, renderApp } from '../../testing/renderApp';

async function openEmergencyPage(regionCode = 'GB') {
  const services = createInMemoryServices();
  services.deviceInfo.regionCode = regionCode;
  await renderApp({ services });
  await pressControl('Help now');
  await pressControl('Emergency and crisis lines');
  return services;
}

async function chooseCountry(name: string) {
  await pressControl(/Change country/);
  await pressControl(name, 'radio');
}

async function addContact(name: string, number: string) {
  await pressControl(/Add a trusted contact/);
  await enterText('Name', name);
  await enterText('Phone number', number);
  await pressControl('Save');
}

test('the numbers follow the country, not the language', async () => {
  await openEmergencyPage('AT');

  expect(screen.getByText('Call 142')).toBeOnTheScreen();
});

test('an unlisted country is told to call its local number', async () => {
  await openEmergencyPage('BR');

  expect(screen.getByText(/Call your local emergency number/)).toBeOnTheScreen();
});

test('tapping a number opens the dialler', async () => {
  const { links } = await openEmergencyPage();

  await pressControl(/Call 116 123/);

  expect(links.openedUrls).toEqual(['tel:116123']);
});

test('a device that cannot call says so', async () => {
  const { links } = await openEmergencyPage();
  links.setHandlerAvailable(false);

  await pressControl(/Call 999/);

  expect(screen.getByText(/couldn’t open 999/)).toBeOnTheScreen();
});

test('a chosen country is stored', async () => {
  const services = await openEmergencyPage();

  await chooseCountry('Australia');

  expect(getStoredValue(services, 'settings')).toMatchObject({ countryCode: 'AU' });
});

test('a chosen country applies even when it cannot be stored', async () => {
  const { storage } = await openEmergencyPage();
  storage.failWrites(() => true);

  await chooseCountry('Australia');

  expect(screen.getByText('Call 000')).toBeOnTheScreen();
});

test('a trusted contact can be called', async () => {
  const { links } = await openEmergencyPage();
  await addContact(' Mum ', '07700 900123');

  await pressControl(/Call Mum/);

  expect(links.openedUrls).toEqual(['tel:07700900123']);
});

test('a contact with an invalid number is refused', async () => {
  await openEmergencyPage();

  await addContact('Mum', 'home');

  expect(screen.getByText('Enter a phone number of 3 to 15 digits')).toBeOnTheScreen();
});

test('going back from a typed contact asks first', async () => {
  await openEmergencyPage();
  await pressControl(/Add a trusted contact/);
  await enterText('Name', 'Mum');

  await pressControl('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a contact can be removed', async () => {
  await openEmergencyPage();
  await addContact('Mum', '07700 900123');

  await pressControl('Change trusted contact');
  await pressControl('Remove contact');

  expect(screen.getByText('Add a trusted contact')).toBeOnTheScreen();
});
