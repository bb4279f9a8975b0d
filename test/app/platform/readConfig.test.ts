import { readConfig } from '@/platform/readConfig';

const SETTINGS = {
  REGISTRY_URL: 'https://registry.installbay.example',
  DEMO_URL: 'https://installbay.example/demo',
  SALES_URL: 'https://installbay.example/sales',
  TRACKING_APP_URL: 'https://installbay.example/track',
};

const configWith = settings =>
  readConfig({ ...SETTINGS, ...settings }, '1.0.0');

test('a slash after the address of the registry is dropped', () => {
  const config = configWith({ REGISTRY_URL: 'https://registry.example/ ' });

  expect(config.registryUrl).toBe('https://registry.example');
});

test('the sales channel may be an email address', () => {
  const config = configWith({ SALES_URL: 'mailto:sales@installbay.example' });

  expect(config.salesUrl).toBe('mailto:sales@installbay.example');
});

test.each(Object.keys(SETTINGS))(
  'a %s that is not a full address is refused by name',
  name => {
    expect(() => configWith({ [name]: 'installbay.example' })).toThrow(name);
  },
);
