export const DEMO_PASSWORD = 'sidetowel-demo';

export const DEMO_OWNER = {
  role: 'owner',
  name: 'Nora Okafor',
  email: 'owner@juniper.example',
} as const;
export const DEMO_MANAGER = {
  role: 'manager',
  name: 'Marcus Bell',
  email: 'manager@juniper.example',
} as const;
export const DEMO_STAFF = {
  role: 'staff',
  name: 'Lucía Ramos',
  email: 'staff@juniper.example',
} as const;

export const DEMO_LOGINS = [DEMO_OWNER, DEMO_MANAGER, DEMO_STAFF];
