export const TEST_PASSWORD = 'tilecase-demo';

export const TEST_LOGINS = {
  executive: {
    uid: 'demo-executive',
    email: 'executive@tilecase.example',
    password: TEST_PASSWORD,
    name: 'Priya Nair',
    phone: '+919000000001',
    role: 'executive',
    region: 'West',
  },
  partner: {
    uid: 'demo-partner',
    email: 'partner@tilecase.example',
    password: TEST_PASSWORD,
    name: 'Karthik Reddy',
    phone: '+919000000002',
    role: 'partner',
    region: 'South',
  },
  admin: {
    uid: 'demo-admin',
    email: 'admin@tilecase.example',
    password: TEST_PASSWORD,
    name: 'Meera Rathore',
    phone: '+919000000003',
    role: 'super_admin',
    region: 'North',
  },
};
