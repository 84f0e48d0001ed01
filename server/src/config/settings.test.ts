import { readSettings } from './settings';

const environment = {
  DATABASE_URL: 'postgres://sidetowel:secret@localhost/sidetowel',
  PUBLIC_URL: 'https://sidetowel.example/',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Sidetowel <mail@sidetowel.example>',
  FILES_DIR: '/srv/files',
};

test('names every missing setting', () => {
  expect(() => readSettings({})).toThrow(
    /DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM.*FILES_DIR/s,
  );
});

test('rejects a PORT that is not a number', () => {
  expect(() => readSettings({ ...environment, PORT: 'http' })).toThrow(
    'PORT: must be a port number',
  );
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(readSettings(environment).publicUrl).toBe('https://sidetowel.example');
});

test('uses the default for an empty value', () => {
  expect(readSettings({ ...environment, PORT: '' }).port).toBe(3000);
});
