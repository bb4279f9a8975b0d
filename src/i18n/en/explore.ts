export const explore = {
  title: 'Explore the product',
  headline: 'Every tracker, from your shelf to its next renewal',
  pitch:
    'Jobs, stock, customers, renewals, billing and staff, in one app made for GPS tracker dealers.',
  viewDemo: 'View demo',
  viewDemoHint: 'See Installbay at work',
  messageSales: 'Message sales',
  messageSalesHint: 'Ask us anything',
  installs: {
    section: 'In the field',
    title: 'Scan it, fit it, done',
    text: 'Technicians scan the device and the SIM instead of typing long numbers. Completing the job updates your stock, the vehicle and their commission together.',
  },
  stock: {
    section: 'In the store',
    title: 'Know where every unit is',
    text: 'Receive a whole box by scanning. Each device and SIM keeps its history, and you see which models are running low.',
    onShelf: '{{units, number}} in stock',
  },
  renewals: {
    section: 'In the office',
    title: 'See every renewal coming',
    text: 'Work through who is due and who is late, log each call and take the payment. Invoices and balances stay up to date.',
    late: '3 days late',
    due: 'Due in 12 days',
    renewed: 'Renewed',
  },
  yours: 'Made for your company',
  benefits: {
    server: {
      title: 'A server of your own',
      text: 'Your records are kept apart from every other company’s',
    },
    roles: {
      title: 'Roles that you decide',
      text: 'Each person sees only what their role allows',
    },
    reports: {
      title: 'Reports and slips',
      text: 'Share a PDF or CSV, and print from the phone',
    },
    signal: {
      title: 'Ready for a weak signal',
      text: 'Saved lists stay readable, and a failed save retries in one tap',
    },
    regional: {
      title: 'At home in your country',
      text: 'Your own currency and time zone',
    },
  },
  trackingApp: 'Tracking your own vehicle?',
  trackingAppHint: 'You need the tracking app instead',
  quote: {
    title: 'Request a quote',
    about: 'About your business',
    company: 'Company',
    contact: 'Contact',
    contactHint: 'Your name, with an email address or a phone number',
    fleetSize: 'Fleet size',
    fleetSizeHint: 'Roughly how many vehicles carry your trackers',
    country: 'Country',
    send: 'Send request',
    sent: 'Request sent',
    sentMessage: 'Thank you. Our sales team will be in touch.',
  },
};
