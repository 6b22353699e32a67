/** They own the sales history and have no password. quoteWeight is their relative share of the quotes. */
export const DEMO_SALESPEOPLE = [
  ['Arjun Deshmukh', 'West', 6],
  ['Sneha Pillai', 'South', 5],
  ['Kabir Malhotra', 'North', 4],
  ['Ishita Bose', 'East', 3],
  ['Zoya Shaikh', 'West', 4],
  ['Naveen Gowda', 'South', 3],
  ['Simran Gill', 'North', 3],
  ['Debashish Mohanty', 'East', 2],
].map(([name, region, quoteWeight], index) => {
  const firstName = name.split(' ')[0].toLowerCase();
  const profile = {
    uid: `demo-${firstName}`,
    email: `${firstName}@tilecase.example`,
    name,
    phone: `+91900000010${index + 1}`,
    role: 'executive',
    region,
    targetAmount: quoteWeight * 80_000,
  };
  return { profile, quoteWeight };
});
