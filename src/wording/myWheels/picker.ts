// All that the first screen says, apart from the catalog. It imports nothing, to keep that screen small.

export const PICKER = {
  oneOption: 'Single options',
  spreads: 'Spreads',
  campaigns: 'Campaigns',
  wheel: 'The wheel',
  wheelUse: 'Sell puts, take the shares, sell calls, repeat',
  myWheels: 'My wheels',
  import: 'Import your wheels',
  importUse: 'From your broker’s CSV, read on this device',
};
